import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { useOpenRound } from "@/contexts/RoundContext";
import { useRoundPlayers } from "@/hooks/useRoundPlayers";
import { shortenName } from "@/i18n/roundText";
import type { EntryTarget } from "@/lib/entry/entryTarget";
import { changeDealer } from "@/lib/round/deals";
import { usesBock } from "@/lib/round/ruleUsage";
import { Chip, Icon, Row, Section } from "@/ui";
import { usePlayerSheet } from "../usePlayerSheet";
import type { EntrySectionProps } from "./types";

interface CorrectionFieldsProps extends EntrySectionProps {
  target: Exclude<EntryTarget, { mode: "record" }>;
}

/** What only an edit or an insertion can set: the dealer, a passed deal and the Bock flag. */
export function CorrectionFields({ target, form, dispatch }: CorrectionFieldsProps) {
  const { t } = useTranslation();
  const round = useOpenRound();
  const { getName } = useRoundPlayers(round);
  const showPlayerSheet = usePlayerSheet();
  const { deal } = form;
  const gameId = target.mode === "edit" ? target.gameId : target.beforeGameId;
  const gameNumber = round.games.findIndex(({ id }) => id === gameId) + 1;

  function chooseDealer() {
    showPlayerSheet({
      title: t("entry.dealerTitle"),
      playerIds: deal.activePlayerIds,
      selectedId: deal.dealerId,
      onSelect: (dealerId) =>
        dispatch({ type: "changeDeal", deal: changeDealer(round, deal, dealerId) }),
    });
  }

  return (
    <Section
      title={t(target.mode === "edit" ? "entry.editing" : "entry.inserting", { gameNumber })}
    >
      <Row gap={1.5} style={styles.row}>
        <Chip
          role="button"
          label={t("entry.dealer", { name: shortenName(getName(deal.dealerId)) })}
          maxLineCount={1}
          leading={<Icon name="swap-horizontal-outline" size={16} />}
          onPress={chooseDealer}
          style={styles.dealer}
        />
        <Chip
          label={t("round.passedIn")}
          isSelected={form.kind === "passed"}
          onPress={() => dispatch({ type: "selectKind", kind: "passed" })}
          style={styles.chip}
        />
        {usesBock(round) && (
          <Chip
            role="checkbox"
            label={t("skat.modifiers.bock")}
            isSelected={deal.bock}
            onPress={() => dispatch({ type: "changeDeal", deal: { ...deal, bock: !deal.bock } })}
            style={styles.chip}
          />
        )}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexWrap: "wrap" },
  dealer: { flexGrow: 1, paddingHorizontal: theme.space(2) },
  chip: { flexGrow: 1, paddingHorizontal: theme.space(3) },
}));
