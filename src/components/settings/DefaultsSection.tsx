import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSavedSettings } from "@/contexts/SettingsContext";
import { useFormatters } from "@/hooks/useFormatters";
import { COUNTING_METHODS } from "@/lib/schema/round";
import { Card, ListRow, Section } from "@/ui";
import { ChoiceRow } from "./ChoiceRow";

export function DefaultsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRate } = useFormatters();
  const { defaultRateCents, defaultRateDivisor, currency } = useSavedSettings().settings;
  return (
    <Section title={t("settings.newRounds")}>
      <Card>
        <ChoiceRow
          name="defaultMethod"
          icon="calculator-outline"
          title={t("skat.methodLabel")}
          values={COUNTING_METHODS}
          getLabel={(method) => t(`skat.methods.${method}`)}
          getDescription={(method) => t(`skat.methodDescriptions.${method}`)}
        />
        <ListRow
          icon="cash-outline"
          title={t("common.rate.label")}
          value={formatRate({ rateCents: defaultRateCents, rateDivisor: defaultRateDivisor })}
          onPress={() => navigation.navigate("DefaultRate")}
        />
        <ListRow
          icon="logo-euro"
          title={t("settings.currency.label")}
          value={currency}
          onPress={() => navigation.navigate("Currency")}
        />
      </Card>
    </Section>
  );
}
