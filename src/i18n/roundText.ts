import type { TFunction } from "i18next";
import { hasBeerBuyers } from "@/lib/round/summarizeRound";
import type { Round } from "@/lib/schema/round";
import type { RoundSummary } from "@/lib/schema/roundSummary";
import type { Formatters } from "./createFormatters";
import { formatScore } from "./formatScore";

export type GetPlayerName = (playerId: string) => string;

/** "Anna", "Anna and Ben", "Anna, Ben and Clara". */
export function formatNameList(t: TFunction, names: string[]): string {
  const lastName = names.at(-1) ?? "";
  if (names.length <= 1) return lastName;
  return t("common.nameList", { names: names.slice(0, -1).join(", "), lastName });
}

/** A round without a title is named by its date. */
export function formatRoundTitle(
  { formatDate }: Formatters,
  round: Pick<Round, "title" | "createdAt">,
): string {
  return round.title || formatDate(round.createdAt);
}

/** "Seeger-Fabian", "Bierlachs 501". */
export function formatMethod(
  t: TFunction,
  round: Pick<Round, "method" | "bierlachsLimit">,
): string {
  const name = t(`skat.methods.${round.method}`);
  return round.method === "bierlachs" ? `${name} ${round.bierlachsLimit}` : name;
}

/** "Anna leads with 449", "Clara won with 612", "Gustav buys the beer". */
export function formatRoundResult(
  t: TFunction,
  summary: RoundSummary,
  getName: GetPlayerName,
): string {
  const { highlight } = summary;
  if (!highlight) return t(summary.gameCount === 0 ? "skat.results.noGames" : "skat.results.level");
  const values = {
    names: formatNameList(t, highlight.playerIds.map(getName)),
    count: highlight.playerIds.length,
    total: formatScore(highlight.total),
  };
  if (hasBeerBuyers(summary)) return t("skat.results.buysBeer", values);
  return t(summary.status === "finished" ? "skat.results.wonRound" : "skat.results.leads", values);
}

const SHORT_NAME_LENGTH = 14;

/** Truncates a name for a line that must keep the score after it visible. */
export function shortenName(name: string): string {
  const characters = [...name];
  if (characters.length <= SHORT_NAME_LENGTH) return name;
  return `${characters
    .slice(0, SHORT_NAME_LENGTH - 1)
    .join("")
    .trimEnd()}…`;
}

/** "8 Jan 2027 · Seeger-Fabian". The date is left out if it is already the round's title. */
export function formatRoundSubtitle(
  t: TFunction,
  { formatDate }: Formatters,
  round: Pick<Round, "title" | "createdAt" | "method" | "bierlachsLimit">,
): string {
  const method = formatMethod(t, round);
  return round.title ? `${formatDate(round.createdAt)} · ${method}` : method;
}

/** "8 Jan 2027 · Seeger-Fabian · 12 games". */
export function formatRoundDetails(
  t: TFunction,
  formatters: Formatters,
  summary: RoundSummary,
): string {
  const gameCount = t("common.gameCount", { count: summary.gameCount });
  return `${formatRoundSubtitle(t, formatters, summary)} · ${gameCount}`;
}
