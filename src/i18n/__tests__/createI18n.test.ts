import { createI18n, resolveLocale } from "../createI18n";

test.each([
  ["system", ["de-AT", "en-US"], "de-AT"],
  ["system", ["fr-FR", "en-GB", "de-DE"], "en-GB"],
  ["system", ["fr-FR"], "en"],
  ["system", [], "en"],
  ["de", ["en-GB", "de-CH"], "de-CH"],
  ["de", ["en-GB"], "de"],
  ["en", ["de-DE"], "en"],
])("resolveLocale(%s, %j) is %s", (preference, languageTags, expected) => {
  expect(resolveLocale(preference, languageTags)).toBe(expected);
});

describe("without Intl.PluralRules, as on Hermes", () => {
  const { PluralRules } = Intl;
  beforeEach(() => Reflect.deleteProperty(Intl, "PluralRules"));
  afterEach(() => Object.assign(Intl, { PluralRules }));

  test.each([
    ["en", ["0 games", "1 game", "2 games"]],
    ["en-GB", ["0 games", "1 game", "2 games"]],
    ["de-DE", ["0 Spiele", "1 Spiel", "2 Spiele"]],
  ])("plurals are right in %s", (locale, expected) => {
    const { t } = createI18n(locale);
    expect([0, 1, 2].map((count) => t("common.gameCount", { count }))).toEqual(expected);
  });
});

test.each([
  "{{x}}",
  "{{name}}",
  "{{game}}",
  "{{value}}",
  "{{- game}}",
  "{{",
  "}}",
  "$t(common.save)",
  "$&",
  "$$",
  "<b>",
  "O'Neill & Co",
])("the name %s stays text", (name) => {
  const text = createI18n("en").t("skat.results.won", { name, game: "Grand", value: "96" });
  expect(text).toBe(`${name} won Grand 96`);
});
