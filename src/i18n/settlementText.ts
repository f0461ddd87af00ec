import type { TFunction } from "i18next";
import type { Round } from "@/lib/schema/round";
import type { Payment, Settlement } from "@/lib/scoring/settlement";
import type { Formatters } from "./createFormatters";
import { formatScore } from "./formatScore";
import { formatMethod, type GetPlayerName } from "./roundText";

export interface SettlementTextContext {
  t: TFunction;
  formatters: Formatters;
  round: Round;
  getName: GetPlayerName;
}

export function getMoneyDirection(amountCents: number): "receives" | "owes" | "even" {
  if (amountCents === 0) return "even";
  return amountCents > 0 ? "receives" : "owes";
}

/** "449 points", "212 penalty points". */
export function formatPoints(t: TFunction, { method }: Pick<Round, "method">, total: number) {
  const key = method === "bierlachs" ? "penalty" : "points";
  return t(`settlement.${key}`, { total: formatScore(total), count: Math.abs(total) });
}

/** "Ben pays Anna €1.32". */
export function formatPayment(context: SettlementTextContext, payment: Payment): string {
  const { t, formatters, round, getName } = context;
  return t("settlement.payment", {
    payer: getName(payment.payerId),
    payee: getName(payment.payeeId),
    amount: formatters.formatMoney(payment.amountCents, round.currency),
  });
}

/** Explains a settlement without payments. */
export function formatNoPayments(t: TFunction, round: Round): string {
  if (round.rateCents === 0) return t("settlement.noPayments.zeroRate");
  return t(`settlement.noPayments.${round.games.length === 0 ? "noGames" : "level"}`);
}

/** The shared text: a heading, one line per player and one per payment. */
export function formatSettlement(context: SettlementTextContext, settlement: Settlement): string {
  const { t, formatters, round, getName } = context;
  const heading = [
    [t("settlement.title"), round.title, formatters.formatDate(round.createdAt)],
    [formatMethod(t, round), t("common.gameCount", { count: round.games.length })],
    [
      t("settlement.rate", { rate: formatters.formatRate(round) }),
      t(`settlement.modes.${round.settlementMode}`),
    ],
  ].map((parts) => parts.filter(Boolean).join(" · "));
  const entries = settlement.entries.map(({ playerId, total, amountCents }) => {
    const amount = formatters.formatMoney(amountCents, round.currency, { isSigned: true });
    return `${getName(playerId)}: ${formatPoints(t, round, total)} · ${amount}`;
  });
  const payments = settlement.payments.map((payment) => formatPayment(context, payment));
  return [heading, entries, payments.length > 0 ? payments : [formatNoPayments(t, round)]]
    .map((lines) => lines.join("\n"))
    .join("\n\n");
}
