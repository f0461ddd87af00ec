import { type StyleProp, View, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { ColorName } from "@/theme/themes";
import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useIsSlow } from "./useIsSlow";

type ButtonVariant =
  "primary" | "accent" | "outlined" | "danger" | "plain" | "plainDanger" | "round";

const VARIANTS: Record<
  ButtonVariant,
  { content: ColorName; fill?: ColorName; border?: ColorName }
> = {
  primary: { content: "onPrimary", fill: "primary" },
  accent: { content: "onAccent", fill: "accent" },
  round: { content: "onRound", fill: "roundSurface" },
  outlined: { content: "text", border: "border" },
  danger: { content: "negative", border: "negative" },
  plain: { content: "primary" },
  plainDanger: { content: "negative" },
};

interface ButtonProps {
  label: string;
  /** A second, smaller line. */
  detail?: string;
  icon?: IconName;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isPending?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  detail,
  icon,
  variant = "primary",
  isDisabled = false,
  isPending = false,
  onPress,
  style,
}: ButtonProps) {
  const color = VARIANTS[variant].content;
  const isSlow = useIsSlow(isPending);
  return (
    <Touchable
      aria-label={detail ? `${label}, ${detail}` : label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={onPress}
      style={[styles.button(variant), isDisabled && styles.disabled, style]}
    >
      <View style={styles.labelRow}>
        {isSlow && <Spinner label={label} color={color} />}
        {icon && !isSlow && <Icon name={icon} color={color} />}
        <Text
          size="headline"
          weight="semibold"
          color={color}
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {detail && (
        <Text size="footnote" color={color} align="center" maxFontSizeMultiplier={1.1}>
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (variant: ButtonVariant) => {
    const { fill, border } = VARIANTS[variant];
    return {
      minHeight: 52,
      justifyContent: "center",
      paddingHorizontal: theme.space(2),
      paddingVertical: theme.space(2),
      borderRadius: theme.radius.button,
      borderWidth: 1,
      borderColor: border ? theme.colors[border] : "transparent",
      backgroundColor: fill ? theme.colors[fill] : "transparent",
    };
  },
  disabled: { opacity: 0.4 },
  labelRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: theme.space(2),
  },
  label: { flexShrink: 1 },
}));
