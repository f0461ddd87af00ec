import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { ColorName } from "@/theme/themes";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface EmptyStateProps {
  icon?: IconName;
  iconColor?: ColorName;
  illustration?: ReactNode;
  title: string;
  /** Says what to do next. */
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

/** Fills its parent. Also used for errors that replace a screen's content. */
export function EmptyState({
  icon,
  iconColor = "primary",
  illustration,
  title,
  message,
  children,
}: EmptyStateProps) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {illustration}
      {icon && (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={34} color={iconColor} />
        </View>
      )}
      <Text role="heading" size="display" weight="serif" align="center" maxFontSizeMultiplier={1.2}>
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: theme.space(2),
    paddingHorizontal: theme.space(9),
    paddingVertical: theme.space(4),
  },
  iconCircle: {
    marginBottom: theme.space(2),
    width: 76,
    height: 76,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.surfaceVariant,
  },
  actions: { alignSelf: "stretch", gap: theme.space(1), marginTop: theme.space(5) },
}));
