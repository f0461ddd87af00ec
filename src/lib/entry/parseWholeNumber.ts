/** Returns the number that the digits of `text` form, or undefined if it has none. */
export function parseWholeNumber(text: string): number | undefined {
  const digits = text.replace(/\D/g, "");
  return digits === "" ? undefined : Number(digits);
}
