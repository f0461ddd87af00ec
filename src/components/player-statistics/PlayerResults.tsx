import { useTranslation } from "react-i18next";
import { BestGameSection } from "@/components/round/statistics/BestGameSection";
import { useFormatters } from "@/hooks/useFormatters";
import type { PlayerStatistics } from "@/lib/statistics/playerStatistics";
import { Card, EmptyState, Icon, ListRow } from "@/ui";
import { KeyFigures } from "./KeyFigures";
import { MoneySection } from "./MoneySection";
import { RecentRoundSection } from "./RecentRoundSection";

interface PlayerResultsProps {
  name: string;
  statistics: PlayerStatistics;
  unreadableRoundCount: number;
}

export function PlayerResults({ name, statistics, unreadableRoundCount }: PlayerResultsProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { roundCount, bestGame, bestGameTimestamp, balances, recentRounds } = statistics;

  if (roundCount === 0 && unreadableRoundCount === 0) {
    return (
      <EmptyState
        icon="stats-chart"
        title={t("roundList.emptyTitle")}
        message={t("statistics.player.emptyMessage", { name })}
      />
    );
  }

  return (
    <>
      {unreadableRoundCount > 0 && (
        <Card>
          <ListRow
            leading={<Icon name="warning-outline" size={22} color="negative" />}
            title={t("statistics.player.unreadable", { count: unreadableRoundCount })}
          />
        </Card>
      )}
      <KeyFigures statistics={statistics} />
      {bestGame && bestGameTimestamp && (
        <BestGameSection game={bestGame} subtitle={formatDate(bestGameTimestamp)} />
      )}
      {balances.length > 0 && <MoneySection balances={balances} />}
      {recentRounds.length > 0 && <RecentRoundSection rounds={recentRounds} />}
    </>
  );
}
