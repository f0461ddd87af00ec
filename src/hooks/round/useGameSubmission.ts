import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { useOpenRound } from "@/contexts/RoundContext";
import { useServices } from "@/contexts/ServicesContext";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useRoundPlayers } from "@/hooks/useRoundPlayers";
import { formatGameResult } from "@/i18n/gameNotation";
import { createEntryAction, type EntryTarget } from "@/lib/entry/entryTarget";
import { finishRound, isListComplete } from "@/lib/round/roundActions";
import type { Round } from "@/lib/schema/round";
import type { Deal, GameInput } from "@/lib/scoring/types";
import { useRoundAction } from "./useRoundAction";

type SubmitGame = (target: EntryTarget, input: GameInput, deal: Deal) => Promise<boolean>;

/** Returns a function that records, edits or inserts a game. It resolves to false if rejected. */
export function useGameSubmission(): SubmitGame {
  const { t } = useTranslation();
  const { ids, haptics } = useServices();
  const { getName } = useRoundPlayers(useOpenRound());
  const runAction = useRoundAction();
  const requestConfirmation = useConfirmation();

  async function offerToFinish(round: Round) {
    const isConfirmed = await requestConfirmation({
      title: t("round.listCompleteTitle"),
      message: t("round.listCompleteMessage", { gameNumber: round.games.length }),
      confirmLabel: t("round.menu.finish"),
      cancelLabel: t("round.keepPlaying"),
    });
    if (isConfirmed) await runAction(finishRound);
  }

  return async (target, input, deal) => {
    const newGameId = ids.createId();
    const change = await runAction(createEntryAction(target, { input, deal, newGameId }));
    if (!change) return false;
    const { current, hasWriteFailed } = change;
    const gameId = target.mode === "edit" ? target.gameId : newGameId;
    const game = current.games.find(({ id }) => id === gameId);
    if (game && !hasWriteFailed) {
      haptics.playSuccess();
      const result = formatGameResult(t, game, getName);
      AccessibilityInfo.announceForAccessibility(t("entry.announcement", { result }));
    }
    const completesList = target.mode !== "edit" && isListComplete(current);
    if (completesList && current.status === "open") void offerToFinish(current);
    return true;
  };
}
