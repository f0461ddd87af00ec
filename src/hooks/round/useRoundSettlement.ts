import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useOpenRound } from "@/contexts/RoundContext";
import { useFormatters } from "@/hooks/useFormatters";
import { useRoundPlayers } from "@/hooks/useRoundPlayers";
import type { SettlementTextContext } from "@/i18n/settlementText";
import { computeSettlement, type Settlement } from "@/lib/scoring/settlement";
import { computeStandings, sortByRank } from "@/lib/scoring/standings";

export interface RoundSettlement {
  /** Its `entries` are in rank order. */
  settlement: Settlement;
  textContext: SettlementTextContext;
}

export function useRoundSettlement(): RoundSettlement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const round = useOpenRound();
  const { getName } = useRoundPlayers(round);
  const settlement = useMemo(() => {
    const { entries, ...rest } = computeSettlement(round);
    const rankedEntries = sortByRank(computeStandings(round)).flatMap(({ playerId }) =>
      entries.filter((entry) => entry.playerId === playerId),
    );
    return { ...rest, entries: rankedEntries };
  }, [round]);
  return { settlement, textContext: { t, formatters, round, getName } };
}
