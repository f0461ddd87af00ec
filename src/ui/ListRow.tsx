import type { ReactNode } from "react";
import { type PressableProps, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** These apply only to a row with `onPress`. */
type SecondaryActionProps = Pick<
  PressableProps,
  "onLongPress" | "accessibilityActions" | "onAccessibilityAction"
>;

interface ListRowProps extends SecondaryActionProps {
  title: string;
  /** Sets the title in the emphasized, single-line style of a name. */
  isName?: boolean;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** The current value of a setting, shown at the end. */
  value?: string;
  trailing?: ReactNode;
  /** Makes the row a button and adds a chevron. */
  onPress?: () => void;
}

export function ListRow(props: ListRowProps) {
  const { title, isName, subtitle, icon, leading, value, trailing, onPress, ...actionProps } =
    props;
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color="primary" />}
      {leading}
      <View style={styles.texts}>
        <Text weight={isName ? "semibold" : "regular"} numberOfLines={isName ? 1 : undefined}>
          {title}
        </Text>
        {subtitle && (
          <Text size="footnote" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {value && (
        <Text color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      {...actionProps}
      aria-label={[title, subtitle, value].filter(Boolean).join(", ")}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: theme.space(3),
    paddingHorizontal: theme.space(3.5),
    paddingVertical: theme.space(2.5),
  },
  texts: { flex: 1, gap: 1 },
  value: { maxWidth: "45%" },
}));
