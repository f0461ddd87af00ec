import { MAX_RATE_CENTS, type Rate } from "../schema/round";

export const MAX_RATE = Math.floor(MAX_RATE_CENTS / 10);

/**
 * Parses cents written with a decimal point or comma, such as "2" or "0,25". Returns null unless
 * `text` is a number of whole cents, halves, quarters or tenths from 0 to `MAX_RATE`.
 */
export function parseRate(text: string): Rate | null {
  const decimalText = text.trim().replace(",", ".");
  if (!/^(\d+\.?|\d*\.\d{1,2})$/.test(decimalText)) return null;
  const hundredths = Math.round(Number(decimalText) * 100);
  const rateDivisor = ([1, 2, 4, 10] as const).find(
    (divisor) => (hundredths * divisor) % 100 === 0,
  );
  if (!rateDivisor || hundredths > MAX_RATE * 100) return null;
  return { rateCents: (hundredths * rateDivisor) / 100, rateDivisor };
}
