import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { useServices } from "@/contexts/ServicesContext";
import {
  addPlayerRound,
  EMPTY_PLAYER_STATISTICS,
  type PlayerStatistics,
} from "@/lib/statistics/playerStatistics";
import type { StoreError } from "@/services/store/types";

type PlayerStatisticsState =
  | { status: "listing" }
  | { status: "reading"; roundNumber: number; roundCount: number }
  | { status: "failed"; error: StoreError }
  | { status: "ready"; statistics: PlayerStatistics; unreadableRoundCount: number };

/**
 * Reads the player's rounds one at a time whenever the screen gains focus, and stops when it loses
 * focus. A reload keeps the previous statistics meanwhile.
 */
export function usePlayerStatistics(playerId: string) {
  const { store } = useServices();
  const [state, setState] = useState<PlayerStatisticsState>({ status: "listing" });
  const latestRequestId = useRef(0);

  const reload = useCallback(async () => {
    const requestId = ++latestRequestId.current;
    const isCancelled = () => requestId !== latestRequestId.current;

    const listing = await store.listRounds();
    if (isCancelled()) return;
    if (listing.isErr()) return setState({ status: "failed", error: listing.error });

    const { summaries, unreadableKeys } = listing.value;
    const playerSummaries = summaries.filter(({ seatOrder }) => seatOrder.includes(playerId));
    let statistics = EMPTY_PLAYER_STATISTICS;
    let unreadableRoundCount = unreadableKeys.length;
    for (const [index, { id }] of playerSummaries.entries()) {
      const progress = { roundNumber: index + 1, roundCount: playerSummaries.length };
      setState((shown) => (shown.status === "ready" ? shown : { status: "reading", ...progress }));
      const round = await store.loadRound(id);
      if (isCancelled()) return;
      if (round.isErr()) {
        // A failed read can be retried. A damaged or missing round cannot, so it is left out.
        const { error } = round;
        if (error.code === "readFailed") return setState({ status: "failed", error });
        unreadableRoundCount += 1;
      } else if (round.value.seatOrder.includes(playerId)) {
        // An interrupted save can leave a removed player in the index entry, hence the check.
        statistics = addPlayerRound(statistics, round.value, playerId);
      }
    }
    setState({ status: "ready", statistics, unreadableRoundCount });
  }, [store, playerId]);

  useFocusEffect(
    useCallback(() => {
      reload();
      return () => {
        latestRequestId.current += 1;
      };
    }, [reload]),
  );

  return { state, reload };
}
