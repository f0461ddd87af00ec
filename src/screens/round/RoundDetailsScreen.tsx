import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { RoundFrame } from "@/components/round/RoundFrame";
import { RateField } from "@/components/shared/RateField";
import { useOpenRound } from "@/contexts/RoundContext";
import { useRoundAction } from "@/hooks/round/useRoundAction";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useFormatters } from "@/hooks/useFormatters";
import { parseRate } from "@/lib/round/rate";
import { updateRoundOptions } from "@/lib/round/roundActions";
import { MAX_TITLE_LENGTH } from "@/lib/schema/round";
import type { RoundScreenProps } from "@/navigators/paramLists";
import { Button, Card, FormField, ScrollBody, Section } from "@/ui";

export function RoundDetailsScreen({ navigation }: RoundScreenProps<"RoundDetails">) {
  const { t } = useTranslation();
  const round = useOpenRound();
  const { formatDecimal } = useFormatters();
  const runAction = useRoundAction();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      title: round.title,
      rateText: formatDecimal(round.rateCents / round.rateDivisor),
    },
  });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  const saveDetails = handleSubmit(async ({ title, rateText }) => {
    const options = { title: title.trim(), ...parseRate(rateText) };
    await runAction((latest) => updateRoundOptions(latest, options));
    disableDiscardGuard();
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <RoundFrame
      footer={
        <Button
          label={t("common.save")}
          isPending={formState.isSubmitting}
          onPress={() => saveDetails()}
        />
      }
    >
      <ScrollBody>
        <FormField
          control={control}
          name="title"
          label={t("setup.title")}
          placeholder={t("setup.titlePlaceholder")}
          note={t("setup.titleNote")}
          maxLength={MAX_TITLE_LENGTH}
        />
        <Section note={t("setup.rateNote")}>
          <Card>
            <RateField control={control} name="rateText" />
          </Card>
        </Section>
      </ScrollBody>
    </RoundFrame>
  );
}
