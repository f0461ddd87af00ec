import { type Ref, useState } from "react";
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { MAX_FONT_SCALE } from "./Text";

export interface TextInputProps extends NativeTextInputProps {
  /** The accessibility label. */
  label: string;
  /** `outlined` stands alone. `number` and `bare` sit inside a row of a card. */
  variant?: "outlined" | "number" | "bare";
  hasError?: boolean;
  ref?: Ref<NativeTextInput>;
}

export function TextInput({
  label,
  variant = "outlined",
  hasError = false,
  style,
  onFocus,
  onBlur,
  ...props
}: TextInputProps) {
  const { theme } = useUnistyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <NativeTextInput
      aria-label={label}
      autoCorrect={false}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={theme.colors.textSecondary}
      selectTextOnFocus={variant === "number"}
      {...props}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        styles[variant],
        isFocused && styles.focused,
        hasError && styles.invalid,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  input: {
    minHeight: theme.minTouchSize,
    paddingVertical: 0,
    fontFamily: theme.fonts.regular,
    color: theme.colors.text,
  },
  outlined: {
    minHeight: 52,
    paddingHorizontal: theme.space(3.5),
    fontSize: 17,
    borderRadius: theme.radius.button,
    borderWidth: 2,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  number: {
    width: 72,
    paddingHorizontal: 0,
    fontSize: 17,
    fontFamily: theme.fonts.semibold,
    fontVariant: ["tabular-nums"],
    textAlign: "center",
    borderRadius: theme.radius.chip,
    borderWidth: 2,
    borderColor: theme.colors.surfaceVariant,
    backgroundColor: theme.colors.surfaceVariant,
  },
  bare: { flex: 1, minWidth: 0, paddingHorizontal: 0, fontSize: 15 },
  focused: { borderColor: theme.colors.primary },
  invalid: { borderColor: theme.colors.negative },
}));
