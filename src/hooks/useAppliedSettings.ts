import { useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/contexts/ServicesContext";
import { useSavedSettings } from "@/contexts/SettingsContext";
import { resolveLocale } from "@/i18n/createI18n";
import { applyTheme } from "@/theme/unistyles";

/** Keeps the theme and the language in step with the saved settings. */
export function useAppliedSettings(): void {
  const { i18n } = useTranslation();
  const { appearance, locale } = useServices();
  const { theme, language } = useSavedSettings().settings;

  useLayoutEffect(() => {
    appearance.setColorScheme(theme);
    applyTheme(theme);
  }, [appearance, theme]);

  useLayoutEffect(() => {
    const resolvedLocale = resolveLocale(language, locale.getLanguageTags());
    if (resolvedLocale !== i18n.language) i18n.changeLanguage(resolvedLocale);
  }, [i18n, locale, language]);
}
