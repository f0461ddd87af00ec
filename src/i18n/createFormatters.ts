import type { TFunction } from "i18next";
import type { Rate } from "@/lib/schema/round";
import { MINUS_SIGN } from "./formatScore";

export type Formatters = ReturnType<typeof createFormatters>;

function getSign(amount: number, isSigned: boolean): string {
  if (amount < 0) return MINUS_SIGN;
  return amount > 0 && isSigned ? "+" : "";
}

/** Signs are added here, because Hermes on iOS lacks the `signDisplay` option. */
export function createFormatters(t: TFunction, locale: string) {
  const dateFormat = new Intl.DateTimeFormat(locale, {
    day: "numeric",
    month: "short",
    year: "numeric",
  });
  const decimalFormat = new Intl.NumberFormat(locale, {
    maximumFractionDigits: 2,
    useGrouping: false,
  });
  const moneyFormat = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });

  function formatDate(timestamp: string): string {
    return dateFormat.format(new Date(timestamp));
  }

  /** Rounds to two decimal places. */
  function formatDecimal(value: number, { isSigned = false } = {}): string {
    const magnitude = Math.round(Math.abs(value) * 100) / 100;
    return getSign(Math.sign(value) * magnitude, isSigned) + decimalFormat.format(magnitude);
  }

  function formatMoney(cents: number, symbol: string, { isSigned = false } = {}): string {
    const amount = moneyFormat.format(Math.abs(cents) / 100);
    const text = t("common.money", { amount, symbol });
    // A symbol made of letters is separated from the amount: "CHF 1.00".
    return getSign(cents, isSigned) + text.replace(/([A-Za-zÀ-ž])(\d)/, "$1\u00A0$2");
  }

  function formatRate({ rateCents, rateDivisor }: Rate): string {
    const cents = rateCents / rateDivisor;
    const isUnitFraction = rateCents === 1 && rateDivisor > 1;
    const amount = isUnitFraction ? `1/${rateDivisor}` : formatDecimal(cents);
    return t("common.rate.amount", { amount, count: cents > 0 && cents <= 1 ? 1 : 2 });
  }

  return { formatDate, formatDecimal, formatMoney, formatRate };
}
