import { createInstance, type i18n } from "i18next";
import { de } from "./de";
import { en } from "./en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources = { en: { translation: en }, de: { translation: de } };

type Language = keyof typeof resources;

/**
 * Returns the locale for text, numbers and dates: the phone's first tag in the preferred language,
 * or in any supported language if `preference` is "system".
 */
export function resolveLocale(preference: Language | "system", languageTags: string[]): string {
  const languages = preference === "system" ? Object.keys(resources) : [preference];
  const matchingTag = languageTags.find((tag) => languages.includes(tag.split("-")[0] ?? ""));
  return matchingTag ?? (preference === "system" ? "en" : preference);
}

export function createI18n(locale: string): i18n {
  const instance = createInstance();
  instance.init({
    resources,
    lng: locale,
    fallbackLng: "en",
    initAsync: false,
    // React Native renders no HTML, so escaping would corrupt names such as "O'Neill".
    interpolation: { escapeValue: false },
  });
  return instance;
}
