import { useNavigation } from "@react-navigation/native";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { RateField } from "@/components/shared/RateField";
import type { SetupValues } from "@/hooks/new-round/useSetupForm";
import { shortenName } from "@/i18n/roundText";
import type { RoundPlayer } from "@/lib/players/roundPlayers";
import { countHouseRules } from "@/lib/round/ruleUsage";
import { BIERLACHS_LIMITS, COUNTING_METHODS, MAX_TITLE_LENGTH } from "@/lib/schema/round";
import { Card, ChipGroup, FormField, ListRow, Section } from "@/ui";

interface SetupOptionsProps {
  players: RoundPlayer[];
  firstDealerId: string | undefined;
}

export function SetupOptions({ players, firstDealerId }: SetupOptionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, setValue } = useFormContext<SetupValues>();
  const [method, bierlachsLimit, houseRules] = useWatch({
    control,
    name: ["method", "bierlachsLimit", "houseRules"],
  });
  const ruleCount = countHouseRules(houseRules);

  return (
    <View style={styles.options}>
      {players.length > 0 && (
        <Section title={t("setup.firstDealer")}>
          <ChipGroup
            label={t("setup.firstDealer")}
            options={players.map(({ id, name }) => ({ value: id, label: shortenName(name) }))}
            selectedValue={firstDealerId}
            onSelect={(id) => setValue("dealerId", id)}
          />
        </Section>
      )}
      <Section title={t("skat.methodLabel")} note={t(`skat.methodDescriptions.${method}`)}>
        <ChipGroup
          label={t("skat.methodLabel")}
          options={COUNTING_METHODS.map((value) => ({ value, label: t(`skat.methods.${value}`) }))}
          selectedValue={method}
          maxColumnCount={3}
          onSelect={(value) => setValue("method", value)}
        />
      </Section>
      {method === "bierlachs" && (
        <Section title={t("setup.bierlachsLimit")}>
          <ChipGroup
            label={t("setup.bierlachsLimit")}
            options={BIERLACHS_LIMITS.map((value) => ({ value, label: `${value}` }))}
            selectedValue={bierlachsLimit ?? undefined}
            onSelect={(value) => setValue("bierlachsLimit", value)}
          />
        </Section>
      )}
      <Card>
        <ListRow
          title={t("setup.houseRules.title")}
          value={
            ruleCount === 0
              ? t("setup.houseRules.none")
              : t("setup.houseRules.activeCount", { ruleCount })
          }
          onPress={() => navigation.navigate("SetupHouseRules")}
        />
        <RateField control={control} name="rateText" />
      </Card>
      <FormField
        control={control}
        name="title"
        label={t("setup.title")}
        placeholder={t("setup.titlePlaceholder")}
        maxLength={MAX_TITLE_LENGTH}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  options: { gap: theme.space(4), paddingTop: theme.space(3.5) },
}));
