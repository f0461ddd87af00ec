import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { GameTypeIcon } from "@/components/shared/GameTypeIcon";
import type { TrumpGameType } from "@/lib/schema/game";
import { BASE_VALUES } from "@/lib/scoring/gameValue";
import { Text, Touchable } from "@/ui";

/** "Diamonds" needs more than a fifth of a small phone's width. */
const MAX_SHORT_LABEL_LENGTH = 6;

interface TrumpTypeButtonProps {
  gameType: TrumpGameType;
  isSelected: boolean;
  onSelect: (gameType: TrumpGameType) => void;
}

export const TrumpTypeButton = memo(function TrumpTypeButton({
  gameType,
  isSelected,
  onSelect,
}: TrumpTypeButtonProps) {
  const { t } = useTranslation();
  const label = t(`skat.types.${gameType}`);
  const textProps = {
    size: "caption",
    color: isSelected ? "onPrimary" : "text",
    maxFontSizeMultiplier: 1.15,
  } as const;
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onSelect(gameType)}
      style={styles.button(isSelected, label.length > MAX_SHORT_LABEL_LENGTH)}
    >
      <GameTypeIcon type={gameType} size={26} color={isSelected ? "onPrimary" : undefined} />
      <Text weight="semibold" {...textProps}>
        {label}
      </Text>
      <Text isNumeric {...textProps}>
        {BASE_VALUES[gameType]}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create((theme) => ({
  button: (isSelected: boolean, hasLongLabel: boolean) => ({
    flex: hasLongLabel ? 1.25 : 1,
    alignItems: "center",
    paddingTop: theme.space(2),
    paddingBottom: theme.space(1.5),
    borderRadius: theme.radius.chip,
    borderWidth: 1,
    borderColor: isSelected ? theme.colors.primary : theme.colors.border,
    backgroundColor: isSelected ? theme.colors.primary : theme.colors.surface,
  }),
}));
