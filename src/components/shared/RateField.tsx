import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useFormatters } from "@/hooks/useFormatters";
import { MAX_RATE, parseRate } from "@/lib/round/rate";
import { RATE_DIVISORS } from "@/lib/schema/round";
import { ChipGroup, FieldError, Row, Text, TextInput } from "@/ui";

interface RateFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  /** A field that holds the typed text. `parseRate` converts it. */
  name: FieldPathByValue<Values, string>;
}

/** A row for a `Card`: the rate in cents, with shortcuts for the usual fractions. */
export function RateField<Values extends FieldValues>({ control, name }: RateFieldProps<Values>) {
  const { t } = useTranslation();
  const { formatDecimal, formatRate } = useFormatters();
  const { field, fieldState } = useController({
    control,
    name,
    rules: {
      validate: (text) =>
        parseRate(text) !== null || t("common.rate.invalid", { maxRate: MAX_RATE }),
    },
  });
  const rate = parseRate(field.value);

  return (
    <View style={styles.field}>
      <Row gap={3}>
        <Text style={styles.label}>{t("common.rate.label")}</Text>
        <TextInput
          ref={field.ref}
          variant="number"
          inputMode="decimal"
          label={t("common.rate.label")}
          value={field.value}
          hasError={fieldState.invalid}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
        />
        <Text color="textSecondary">{t("common.rate.unit")}</Text>
      </Row>
      <FieldError message={fieldState.error?.message} />
      <ChipGroup
        label={t("common.rate.label")}
        options={RATE_DIVISORS.map((rateDivisor) => ({
          value: rateDivisor,
          label: formatRate({ rateCents: 1, rateDivisor }),
        }))}
        selectedValue={rate?.rateCents === 1 ? rate.rateDivisor : undefined}
        onSelect={(rateDivisor) => field.onChange(formatDecimal(1 / rateDivisor))}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { gap: theme.space(2), padding: theme.space(3.5), paddingTop: theme.space(2.5) },
  label: { flex: 1 },
}));
