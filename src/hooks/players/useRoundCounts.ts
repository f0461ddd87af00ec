import { useMemo } from "react";
import { useRoundListing } from "@/hooks/round-list/useRoundListing";

/** Returns the number of rounds by player id, or null while the rounds index is unavailable. */
export function useRoundCounts(): ReadonlyMap<string, number> | null {
  const { result } = useRoundListing();
  return useMemo(() => {
    if (!result?.isOk()) return null;
    const roundCounts = new Map<string, number>();
    for (const playerId of result.value.summaries.flatMap(({ seatOrder }) => seatOrder)) {
      roundCounts.set(playerId, (roundCounts.get(playerId) ?? 0) + 1);
    }
    return roundCounts;
  }, [result]);
}
