import { useTranslation } from "react-i18next";
import { useOpenRound } from "@/contexts/RoundContext";
import { useRoundAction } from "@/hooks/round/useRoundAction";
import { setDealer } from "@/lib/round/seatActions";
import { getActivePlayerIds } from "@/lib/scoring/seating";
import { usePlayerSheet } from "./usePlayerSheet";

/** Returns a function that lets the scorekeeper choose the next dealer. */
export function useDealerSheet(): () => void {
  const { t } = useTranslation();
  const round = useOpenRound();
  const runAction = useRoundAction();
  const showPlayerSheet = usePlayerSheet();
  return () =>
    showPlayerSheet({
      title: t("round.setDealerTitle"),
      playerIds: getActivePlayerIds(round),
      selectedId: round.dealerId,
      onSelect: (playerId) => runAction((latest) => setDealer(latest, playerId)),
    });
}
