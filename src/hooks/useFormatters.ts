import { useTranslation } from "react-i18next";
import { createFormatters, type Formatters } from "@/i18n/createFormatters";

/** Constructing an `Intl` formatter is slow, so all components share one set per locale. */
const formattersByLocale = new Map<string, Formatters>();

export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  const locale = i18n.language;
  const formatters =
    formattersByLocale.get(locale) ?? createFormatters(i18n.getFixedT(locale), locale);
  formattersByLocale.set(locale, formatters);
  return formatters;
}
