import { memo } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import type { Modifier } from "@/lib/scoring/types";
import { Chip } from "@/ui";
import type { DispatchEntryAction } from "./types";

interface ModifierChipProps {
  modifier: Modifier;
  isSelected: boolean;
  isFixed: boolean;
  dispatch: DispatchEntryAction;
  style: StyleProp<ViewStyle>;
}

export const ModifierChip = memo(function ModifierChip({
  modifier,
  isSelected,
  isFixed,
  dispatch,
  style,
}: ModifierChipProps) {
  const { t } = useTranslation();
  return (
    <Chip
      role="checkbox"
      label={t(`skat.modifiers.${modifier}`)}
      isSelected={isSelected}
      isDisabled={isFixed}
      onPress={() => dispatch({ type: "toggleModifier", modifier })}
      style={style}
    />
  );
});
