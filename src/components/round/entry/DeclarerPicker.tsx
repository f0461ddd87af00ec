import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { useOpenRound } from "@/contexts/RoundContext";
import { useRoundPlayers } from "@/hooks/useRoundPlayers";
import { Chip, Row, Section } from "@/ui";
import type { EntrySectionProps } from "./types";

export function DeclarerPicker({ form, dispatch }: EntrySectionProps) {
  const { t } = useTranslation();
  const { getName } = useRoundPlayers(useOpenRound());
  return (
    <Section title={t("entry.declarer")}>
      <Row role="radiogroup" aria-label={t("entry.declarer")} gap={1.5}>
        {form.deal.seatIds.map((playerId) => (
          <Chip
            key={playerId}
            label={getName(playerId)}
            maxLineCount={1}
            isSelected={form.kind === "normal" && playerId === form.declarerId}
            onPress={() => dispatch({ type: "selectDeclarer", playerId })}
            style={styles.chip}
          />
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  chip: { flex: 1 },
});
