import { useTranslation } from "react-i18next";
import { LANGUAGE_PREFERENCES, THEME_PREFERENCES } from "@/lib/schema/settings";
import { Card, Section } from "@/ui";
import { ChoiceRow } from "./ChoiceRow";

export function DisplaySection() {
  const { t } = useTranslation();
  return (
    <Section title={t("settings.display")}>
      <Card>
        <ChoiceRow
          name="theme"
          icon="contrast"
          title={t("settings.theme")}
          values={THEME_PREFERENCES}
          getLabel={(theme) => t(`settings.themes.${theme}`)}
        />
        <ChoiceRow
          name="language"
          icon="language-outline"
          title={t("settings.language")}
          values={LANGUAGE_PREFERENCES}
          getLabel={(language) => t(`settings.languages.${language}`)}
        />
      </Card>
    </Section>
  );
}
