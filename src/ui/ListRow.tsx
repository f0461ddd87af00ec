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
  /** The current value of a setting, shown after the title, or below it if both do not fit. */
  value?: string;
  trailing?: ReactNode;
  /** Makes the row a button and adds a chevron. */
  onPress?: () => void;
  /** Omits the chevron, because the press opens no screen. */
  isAction?: boolean;
}

export function ListRow(props: ListRowProps) {
  const {
    title,
    isName,
    subtitle,
    icon,
    leading,
    value,
    trailing,
    onPress,
    isAction,
    ...actionProps
  } = props;
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color="primary" />}
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text
            weight={isName ? "semibold" : "regular"}
            numberOfLines={isName ? 1 : undefined}
            style={styles.lineText}
          >
            {title}
          </Text>
          {value && (
            <Text color="textSecondary" style={styles.lineText}>
              {value}
            </Text>
          )}
        </View>
        {subtitle && (
          <Text size="footnote" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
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
      {!isAction && <Icon name="chevron-forward" size={18} color="textSecondary" />}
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
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: theme.space(3),
  },
  lineText: { maxWidth: "100%" },
}));
