import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { type DeclaredGameType, NULL_GAME_TYPES, TRUMP_GAME_TYPES } from "@/lib/schema/game";
import { Chip } from "@/ui";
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
  return (
    <View role="radiogroup" aria-label={t("entry.gameType")} style={styles.picker}>
      <View style={styles.row}>
        {TRUMP_GAME_TYPES.map((gameType) => (
          <TrumpTypeButton
            key={gameType}
            gameType={gameType}
            isSelected={gameType === selectedType}
            dispatch={dispatch}
          />
        ))}
      </View>
      <View style={styles.wrappingRow}>
        {NULL_GAME_TYPES.map((gameType) => {
          const label = t(`skat.types.${gameType}`);
          return (
            <Chip
              key={gameType}
              label={label.replace(/ (?=\S+$)/, "\n")}
              accessibilityLabel={label}
              isSelected={gameType === selectedType}
              onPress={() => dispatch({ type: "selectGameType", gameType })}
              style={styles.chip}
            />
          );
        })}
        <Chip
          label={t("skat.types.ramsch")}
          onPress={() => dispatch({ type: "selectKind", kind: "ramsch" })}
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
