import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconName, Spinner, Text, Touchable, useIsSlow } from "@/ui";

export const ACTION_BUTTON_HEIGHT = 58;

interface ActionButtonProps {
  label: string;
  icon: IconName;
  isAccented?: boolean;
  /** Dims the button. */
  isUnavailable?: boolean;
  /** Ignores presses without dimming the button. */
  isLocked: boolean;
  isPending?: boolean;
  onPress: () => void;
}

export function ActionButton({
  label,
  icon,
  isAccented = false,
  isUnavailable = false,
  isLocked,
  isPending = false,
  onPress,
}: ActionButtonProps) {
  const color = isAccented ? "onAccent" : "onRound";
  const isSlow = useIsSlow(isPending);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isUnavailable || isLocked}
      onPress={onPress}
      style={[styles.button(isAccented), isUnavailable && styles.unavailable]}
    >
      {isSlow ? <Spinner label={label} color={color} /> : <Icon name={icon} color={color} />}
      <Text
        size="caption"
        weight="semibold"
        color={color}
        align="center"
        maxFontSizeMultiplier={1.15}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (isAccented: boolean) => ({
    flexGrow: 1,
    flexShrink: 1,
    minHeight: ACTION_BUTTON_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    padding: theme.space(1),
    borderRadius: theme.radius.button,
    backgroundColor: isAccented ? theme.colors.accent : theme.colors.roundSurface,
  }),
  unavailable: { opacity: 0.45 },
}));
