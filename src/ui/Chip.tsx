import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface ChipProps {
  label: string;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  /** A selected checkbox shows a check mark. */
  role?: "radio" | "checkbox" | "button";
  isSelected?: boolean;
  isDisabled?: boolean;
  size?: "footnote" | "body" | "headline";
  maxLineCount?: number;
  leading?: ReactNode;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  accessibilityLabel = label,
  role = "radio",
  isSelected = false,
  isDisabled = false,
  size = "footnote",
  maxLineCount,
  leading,
  onPress,
  style,
}: ChipProps) {
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === "button" ? undefined : isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.chip(isSelected), isDisabled && !isSelected && styles.disabled, style]}
    >
      {leading}
      {role === "checkbox" && isSelected && <Icon name="checkmark" size={15} color="onPrimary" />}
      <Text
        size={size}
        weight="semibold"
        color={isSelected ? "onPrimary" : "text"}
        align="center"
        numberOfLines={maxLineCount}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  chip: (isSelected: boolean) => ({
    minHeight: theme.minTouchSize,
    minWidth: theme.minTouchSize,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: theme.space(1),
    padding: theme.space(1),
    borderRadius: theme.radius.chip,
    borderWidth: 1,
    borderColor: isSelected ? theme.colors.primary : theme.colors.border,
    backgroundColor: isSelected ? theme.colors.primary : theme.colors.surface,
  }),
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
}));
