import { createFormatters } from "../createFormatters";
import { createI18n } from "../createI18n";

function createFormattersFor(locale) {
  return createFormatters(createI18n(locale).t, locale);
}

test.each([
  ["en-GB", 100, "€", "+€1.00"],
  ["en-GB", 0, "€", "€0.00"],
  ["en-GB", -0, "€", "€0.00"],
  ["en-GB", -123456, "CHF", "−CHF\u00A01,234.56"],
  ["de-DE", 100, "€", "+1,00\u00A0€"],
  ["de-DE", -123456, "€", "−1.234,56\u00A0€"],
])("formatMoney in %s formats %d cents of %s as %s", (locale, cents, symbol, expected) => {
  expect(createFormattersFor(locale).formatMoney(cents, symbol, { isSigned: true })).toBe(expected);
});

test.each([
  ["en-GB", 1000 / 3, "+333.33"],
  ["en-GB", -0.004, "0"],
  ["de-DE", -1234.5, "−1234,5"],
])("formatDecimal in %s formats %d as %s", (locale, value, expected) => {
  expect(createFormattersFor(locale).formatDecimal(value, { isSigned: true })).toBe(expected);
});

test.each([
  [0, 1, "0 cents"],
  [1, 1, "1 cent"],
  [1, 4, "1/4 cent"],
  [3, 2, "1.5 cents"],
])("formatRate formats %i / %i as %s", (rateCents, rateDivisor, expected) => {
  expect(createFormattersFor("en-GB").formatRate({ rateCents, rateDivisor })).toBe(expected);
});

test.each([
  ["en-GB", "8 Jan 2027"],
  ["en-US", "Jan 8, 2027"],
  ["de-DE", "8. Jan. 2027"],
])("formatDate in %s reads %s", (locale, expected) => {
  const localEvening = new Date(2027, 0, 8, 23, 30).toISOString();
  expect(createFormattersFor(locale).formatDate(localEvening)).toBe(expected);
});
