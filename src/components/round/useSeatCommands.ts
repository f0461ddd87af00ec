import { useTranslation } from "react-i18next";
import { useEntryCommands } from "@/contexts/EntryContext";
import { useOpenRound } from "@/contexts/RoundContext";
import { useServices } from "@/contexts/ServicesContext";
import { useRoundAction } from "@/hooks/round/useRoundAction";
import { useRoundPlayers } from "@/hooks/useRoundPlayers";
import { useStableCallback } from "@/hooks/useStableCallback";
import { formatRoundError } from "@/i18n/errorText";
import { getNextDeal } from "@/lib/round/deals";
import { setPlayerActive } from "@/lib/round/seatActions";
import { showToast } from "@/ui";
import { useDealerSheet } from "./useDealerSheet";

/** The commands behind the tiles and the table's names. */
export function useSeatCommands() {
  const { t } = useTranslation();
  const { openEntry } = useEntryCommands();
  const { haptics } = useServices();
  const round = useOpenRound();
  const { getName } = useRoundPlayers(round);
  const runAction = useRoundAction();
  const chooseDealer = useStableCallback(useDealerSheet());

  const togglePlayerActive = useStableCallback((playerId: string) => {
    haptics.playSelection();
    const becomesActive = round.inactive.includes(playerId);
    const undoOffer = {
      message: t("round.nowInactive", { name: getName(playerId) }),
      buttonLabel: t("round.undo"),
    };
    runAction(
      (latest) => setPlayerActive(latest, playerId, becomesActive),
      becomesActive ? undefined : undoOffer,
    );
  });

  function explainNotSeated(playerId: string) {
    const name = getName(playerId);
    if (round.inactive.includes(playerId)) {
      const action = { label: t("round.rejoin"), onPress: () => togglePlayerActive(playerId) };
      return showToast({ message: t("round.notSeated.inactive", { name }), action });
    }
    const reason = playerId === round.dealerId ? "dealer" : "waiting";
    const action = { label: t("round.setDealer"), onPress: chooseDealer };
    showToast({ message: t(`round.notSeated.${reason}`, { name }), action });
  }

  const selectDeclarer = useStableCallback((playerId: string) => {
    const deal = getNextDeal(round);
    if (deal.isErr()) return showToast({ message: formatRoundError(t, deal.error, getName) });
    if (!deal.value.seatIds.includes(playerId)) return explainNotSeated(playerId);
    haptics.playSelection();
    openEntry({ mode: "record", declarerId: playerId });
  });

  return { togglePlayerActive, selectDeclarer };
}
