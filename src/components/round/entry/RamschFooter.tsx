import { useTranslation } from "react-i18next";
import { useOpenRound } from "@/contexts/RoundContext";
import { useRoundPlayers } from "@/hooks/useRoundPlayers";
import { formatRamschDeltas } from "@/i18n/entryText";
import { formatRamschArithmetic } from "@/i18n/gameArithmetic";
import { formatNameList, shortenName } from "@/i18n/roundText";
import { resolveRamschDraft } from "@/lib/entry/ramschDraft";
import { scoreGame } from "@/lib/scoring/scoreGame";
import { SaveFooter } from "./SaveFooter";
import type { ResultFooterProps } from "./types";

export function RamschFooter({ form, pendingInput, onSubmit }: ResultFooterProps) {
  const { t } = useTranslation();
  const round = useOpenRound();
  const { getName } = useRoundPlayers(round);
  const getShortName = (playerId: string) => shortenName(getName(playerId));
  const { input, problem } = resolveRamschDraft(form.ramsch, form.deal.seatIds);

  if (problem) {
    return (
      <SaveFooter
        explanation={t(`entry.ramsch.problems.${problem.code}`, { pointSum: 0, ...problem })}
        hasError={problem.code === "pointSumInvalid"}
        isPending={false}
        onSave={undefined}
      />
    );
  }

  const { scoreDelta } = scoreGame(input, form.deal, round);
  return (
    <SaveFooter
      result={formatRamschDeltas(t, scoreDelta, (ids) => formatNameList(t, ids.map(getShortName)))}
      resultColor={input.durchmarsch ? "text" : "negative"}
      explanation={formatRamschArithmetic(t, input, form.deal.bock, getShortName)}
      isPending={pendingInput !== null}
      onSave={() => onSubmit(input)}
    />
  );
}
