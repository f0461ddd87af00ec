import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSavedSettings } from "@/contexts/SettingsContext";
import { useFormatters } from "@/hooks/useFormatters";
import { useSaveAndClose } from "@/hooks/useSaveAndClose";
import { currencySchema, MAX_CURRENCY_LENGTH } from "@/lib/schema/round";
import { Button, Card, ChipGroup, FormField, ListRow, Screen, ScrollBody, Section } from "@/ui";

const SYMBOL_OPTIONS = ["€", "CHF", "$", "£", "zł"].map((value) => ({ value, label: value }));
const EXAMPLE_AMOUNT_CENTS = 240;

export function CurrencyScreen() {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { settings, updateSettings } = useSavedSettings();
  const { control, handleSubmit, setValue, formState } = useForm({
    defaultValues: { symbol: settings.currency },
  });
  const { isSaving, saveAndClose } = useSaveAndClose(formState.isDirty);
  const validSymbol = currencySchema.safeParse(useWatch({ control, name: "symbol" })).data;

  const validateSymbol = (text: string) =>
    currencySchema.safeParse(text).success ||
    t("settings.currency.invalid", { maxLength: MAX_CURRENCY_LENGTH });
  const submitForm = handleSubmit(({ symbol }) =>
    saveAndClose(() => updateSettings({ currency: currencySchema.parse(symbol) })),
  );

  return (
    <Screen footer={<Button label={t("common.save")} isPending={isSaving} onPress={submitForm} />}>
      <ScrollBody>
        <FormField
          control={control}
          name="symbol"
          rules={{ validate: validateSymbol }}
          label={t("settings.currency.label")}
          autoCapitalize="none"
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
        />
        <ChipGroup
          label={t("settings.currency.common")}
          options={SYMBOL_OPTIONS}
          selectedValue={validSymbol}
          onSelect={(value) =>
            setValue("symbol", value, { shouldDirty: true, shouldValidate: true })
          }
        />
        <Section note={t("settings.defaultNote")}>
          <Card>
            <ListRow
              title={t("settings.currency.example")}
              value={formatMoney(EXAMPLE_AMOUNT_CENTS, validSymbol ?? "")}
            />
          </Card>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
