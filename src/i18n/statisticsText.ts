import type { TFunction } from "i18next";
import type { DeclarerRecord } from "@/lib/statistics/declarerRecord";
import type { TotalSeries } from "@/lib/statistics/roundStatistics";
import { formatScore } from "./formatScore";
import type { GetPlayerName } from "./roundText";

/** "won 2 of 3 · best 55". */
export function formatDeclarerRecord(t: TFunction, record: DeclarerRecord): string {
  const { gameCount, wonCount, bestGame } = record;
  if (gameCount === 0) return t("statistics.neverDeclarer");
  const wonShare = t("statistics.wonShare", { wonCount, gameCount });
  if (!bestGame) return wonShare;
  return `${wonShare} · ${t("statistics.bestValue", { value: bestGame.value })}`;
}

/** The chart's accessibility label. */
export function formatChartSummary(
  t: TFunction,
  series: TotalSeries[],
  gameCount: number,
  getName: GetPlayerName,
): string {
  const sentences = series.map(({ playerId, totals }) =>
    t("statistics.chartPlayerLabel", {
      name: getName(playerId),
      total: formatScore(totals.at(-1) ?? 0),
      highest: formatScore(Math.max(...totals)),
      lowest: formatScore(Math.min(...totals)),
    }),
  );
  const games = t("common.gameCount", { count: gameCount });
  return t("statistics.chartLabel", { games, players: sentences.join(" ") });
}
