import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { Icon, Spinner, Text, Touchable, useIsSlow } from "@/ui";

export const ACTION_BUTTON_HEIGHT = 58;

const ACTIONS = {
  passedIn: { labelKey: "round.passedIn", icon: "play-skip-forward-outline" },
  ramsch: { labelKey: "skat.types.ramsch", icon: "layers-outline" },
  setDealer: { labelKey: "round.setDealer", icon: "swap-horizontal-outline" },
  undo: { labelKey: "round.undoLastGame", icon: "arrow-undo-outline" },
  settlement: { labelKey: "round.menu.settlement", icon: "cash-outline" },
  playAgain: { labelKey: "round.menu.playAgain", icon: "repeat-outline" },
} as const;

export type ActionName = keyof typeof ACTIONS;

interface ActionButtonProps {
  name: ActionName;
  isAccented?: boolean;
  isDisabled?: boolean;
  isPending?: boolean;
  onPress: (name: ActionName) => void;
}

export const ActionButton = memo(function ActionButton({
  name,
  isAccented = false,
  isDisabled = false,
  isPending = false,
  onPress,
}: ActionButtonProps) {
  const { t } = useTranslation();
  const { labelKey, icon } = ACTIONS[name];
  const label = t(labelKey);
  const color = isAccented ? "onAccent" : "onRound";
  const isSlow = useIsSlow(isPending);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled}
      onPress={() => onPress(name)}
      style={[styles.button(isAccented), isDisabled && styles.disabled]}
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
});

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
  disabled: { opacity: 0.45 },
}));
