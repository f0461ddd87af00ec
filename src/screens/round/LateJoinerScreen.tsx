import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RoundFrame } from "@/components/round/RoundFrame";
import { UnseatedPlayerChips } from "@/components/setup/UnseatedPlayerChips";
import { useOpenRound } from "@/contexts/RoundContext";
import { useLateJoinerForm } from "@/hooks/round/useLateJoinerForm";
import { useRoundPlayers } from "@/hooks/useRoundPlayers";
import { shortenName } from "@/i18n/roundText";
import { Button, ChipGroup, FormField, ScrollBody, Section } from "@/ui";

export function LateJoinerScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: "setup" });
  // The form keeps showing the table as it was before the player joins.
  const [round] = useState(useOpenRound());
  const { players } = useRoundPlayers(round);
  const { form, isPending, submitForm } = useLateJoinerForm();
  const { control, setValue, watch } = form;
  const maxPenalty = (round.bierlachsLimit ?? 0) - 1;

  return (
    <RoundFrame
      footer={<Button label={t("lateJoiner.add")} isPending={isPending} onPress={submitForm} />}
    >
      <ScrollBody>
        <Section>
          <FormField
            control={control}
            name="name"
            label={t("lateJoiner.player")}
            placeholder={t("namePlaceholder")}
            autoCapitalize="words"
          />
          <UnseatedPlayerChips
            seatOrder={round.seatOrder}
            onSelect={({ name }) => setValue("name", name, { shouldValidate: true })}
          />
        </Section>
        <Section title={t("lateJoiner.seat")}>
          <ChipGroup
            label={t("lateJoiner.seat")}
            options={[
              ...players.map(({ name }, index) => ({ value: index + 1, label: shortenName(name) })),
              { value: 0, label: t("lateJoiner.firstSeat") },
            ]}
            selectedValue={watch("seatIndex")}
            onSelect={(seatIndex) => setValue("seatIndex", seatIndex)}
          />
        </Section>
        {round.method === "bierlachs" && (
          <FormField
            control={control}
            name="startingScoreText"
            inputMode="numeric"
            label={t("lateJoiner.startingPenalty")}
            note={t("lateJoiner.startingPenaltyNote")}
            rules={{
              validate: (text) =>
                (/^\d+$/.test(`${text}`) && Number(text) <= maxPenalty) ||
                t("lateJoiner.startingPenaltyInvalid", { maxPenalty }),
            }}
          />
        )}
        {round.settlementMode === "average" && <Section note={t("lateJoiner.settlementNote")} />}
      </ScrollBody>
    </RoundFrame>
  );
}
