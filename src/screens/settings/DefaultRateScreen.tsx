import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { RateField } from "@/components/shared/RateField";
import { useSavedSettings } from "@/contexts/SettingsContext";
import { useFormatters } from "@/hooks/useFormatters";
import { useSaveAndClose } from "@/hooks/useSaveAndClose";
import { parseRate } from "@/lib/round/rate";
import { Button, Card, Screen, ScrollBody, Section } from "@/ui";

export function DefaultRateScreen() {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  const { settings, updateSettings } = useSavedSettings();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      rateText: formatDecimal(settings.defaultRateCents / settings.defaultRateDivisor),
    },
  });
  const { isSaving, saveAndClose } = useSaveAndClose(formState.isDirty);

  const submitForm = handleSubmit(({ rateText }) => {
    const rate = parseRate(rateText);
    if (!rate) return;
    const changes = { defaultRateCents: rate.rateCents, defaultRateDivisor: rate.rateDivisor };
    return saveAndClose(() => updateSettings(changes));
  });

  return (
    <Screen footer={<Button label={t("common.save")} isPending={isSaving} onPress={submitForm} />}>
      <ScrollBody>
        <Section note={t("settings.defaultNote")}>
          <Card>
            <RateField control={control} name="rateText" />
          </Card>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
