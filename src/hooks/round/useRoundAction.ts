import { ok } from "neverthrow";
import { useTranslation } from "react-i18next";
import { type RoundChange, useOpenRound, useRoundCommands } from "@/contexts/RoundContext";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useNotSavedToast } from "@/hooks/useNotSavedToast";
import { useRoundPlayers } from "@/hooks/useRoundPlayers";
import { formatRoundError } from "@/i18n/errorText";
import type { RoundAction, RoundError } from "@/lib/round/types";
import { hideToast, showToast } from "@/ui";
import { usePlayAgain } from "./usePlayAgain";

/** A toast whose button restores the round as it was before the action. */
interface RestoreOffer {
  message: string;
  buttonLabel: string;
  isPersistent?: boolean;
}

type RunRoundAction = (action: RoundAction, offer?: RestoreOffer) => Promise<RoundChange | null>;

/**
 * Returns the function through which screens change the open round. It reports a failed write and
 * a rejected action to the user, and resolves to null for the latter.
 */
export function useRoundAction(): RunRoundAction {
  const { t } = useTranslation();
  const { applyAction, getLatestRound } = useRoundCommands();
  const { getName } = useRoundPlayers(useOpenRound());
  const showNotSavedToast = useNotSavedToast();
  const requestConfirmation = useConfirmation();
  const playAgain = usePlayAgain();

  async function reportError(error: RoundError) {
    const message = formatRoundError(t, error, getName);
    if (error.code !== "roundTooLarge") return showToast({ message });
    const title = t("round.tooLargeTitle");
    const confirmLabel = t("roundList.newRound");
    if (await requestConfirmation({ title, message, confirmLabel })) playAgain();
  }

  function offerRestore({ previous, current }: RoundChange, offer: RestoreOffer) {
    if (getLatestRound() !== current) return;
    const restoreRound: RoundAction = (latest) => ok(latest === current ? previous : latest);
    showToast({
      message: offer.message,
      isPersistent: offer.isPersistent,
      action: { label: offer.buttonLabel, onPress: () => runAction(restoreRound) },
    });
  }

  const runAction: RunRoundAction = async (action, offer) => {
    hideToast();
    const result = await applyAction(action);
    if (result.isErr()) {
      await reportError(result.error);
      return null;
    }
    if (result.value.hasWriteFailed) showNotSavedToast();
    else if (offer) offerRestore(result.value, offer);
    return result.value;
  };

  return runAction;
}
