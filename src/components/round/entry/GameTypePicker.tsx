import { memo, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { type DeclaredGameType, NULL_GAME_TYPES, TRUMP_GAME_TYPES } from "@/lib/schema/game";
import { ValueChip } from "@/ui";
import { TrumpTypeButton } from "./TrumpTypeButton";
import type { DispatchEntryAction } from "./types";

interface GameTypePickerProps {
  selectedType: DeclaredGameType | null;
  dispatch: DispatchEntryAction;
}

export const GameTypePicker = memo(function GameTypePicker({
  selectedType,
  dispatch,
}: GameTypePickerProps) {
  const { t } = useTranslation();
  const selectType = useCallback(
    (gameType: DeclaredGameType | "ramsch") =>
      dispatch(
        gameType === "ramsch"
          ? { type: "selectKind", kind: gameType }
          : { type: "selectGameType", gameType },
      ),
    [dispatch],
  );

  return (
    <View role="radiogroup" aria-label={t("entry.gameType")} style={styles.picker}>
      <View style={styles.row}>
        {TRUMP_GAME_TYPES.map((gameType) => (
          <TrumpTypeButton
            key={gameType}
            gameType={gameType}
            isSelected={gameType === selectedType}
            onSelect={selectType}
          />
        ))}
      </View>
      <View style={styles.wrappingRow}>
        {NULL_GAME_TYPES.map((gameType) => {
          const label = t(`skat.types.${gameType}`);
          return (
            <ValueChip
              key={gameType}
              value={gameType}
              label={label.replace(/ (?=\S+$)/, "\n")}
              accessibilityLabel={label}
              isSelected={gameType === selectedType}
              onSelect={selectType}
              style={styles.chip}
            />
          );
        })}
        <ValueChip
          value="ramsch"
          label={t("skat.types.ramsch")}
          onSelect={selectType}
          style={styles.chip}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  picker: { gap: theme.space(1.5) },
  row: { flexDirection: "row", gap: theme.space(1.5) },
  wrappingRow: { flexDirection: "row", flexWrap: "wrap", gap: theme.space(1.5) },
  chip: { flexGrow: 1 },
}));
