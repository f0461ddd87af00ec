import { useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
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
    function applyLocale() {
      const resolvedLocale = resolveLocale(language, locale.getLanguageTags());
      if (resolvedLocale !== i18n.language) i18n.changeLanguage(resolvedLocale);
    }
    applyLocale();
    // Android keeps the app running when the phone's language changes.
    const subscription = AppState.addEventListener("change", applyLocale);
    return () => subscription.remove();
  }, [i18n, locale, language]);
}
