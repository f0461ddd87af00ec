import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { NewPlayerRow } from "@/components/setup/NewPlayerRow";
import { SeatList } from "@/components/setup/SeatList";
import { SetupOptions } from "@/components/setup/SetupOptions";
import { UnseatedPlayerChips } from "@/components/setup/UnseatedPlayerChips";
import { useRoundStart } from "@/hooks/new-round/useRoundStart";
import { getFirstDealerId, type SetupValues } from "@/hooks/new-round/useSetupForm";
import { useSetupSeats } from "@/hooks/new-round/useSetupSeats";
import { useRoundPlayers } from "@/hooks/useRoundPlayers";
import { Button, FieldError, Screen, Section } from "@/ui";

const NO_NAME_SNAPSHOTS = {};

export function SetupScreen() {
  const { t } = useTranslation();
  const [seatOrder, dealerId] = useWatch<SetupValues, ["seatOrder", "dealerId"]>({
    name: ["seatOrder", "dealerId"],
  });
  const { errors } = useFormState<SetupValues>();
  const { players } = useRoundPlayers({ seatOrder, playerNames: NO_NAME_SNAPSHOTS });
  const { setSeatOrder, seatPlayer, unseatPlayer } = useSetupSeats();
  const { startRound, isStarting } = useRoundStart();
  const firstDealerId = getFirstDealerId({ seatOrder, dealerId });

  return (
    <Screen
      footer={
        <>
          <FieldError message={errors.seatOrder?.message} />
          <Button label={t("setup.start")} isPending={isStarting} onPress={startRound} />
        </>
      }
    >
      <SeatList
        players={players}
        getBadge={(id) => (id === firstDealerId ? { label: t("setup.firstDealer") } : undefined)}
        canRemove={() => true}
        onRemove={unseatPlayer}
        onReorder={setSeatOrder}
        lastRow={<NewPlayerRow />}
      >
        <Section>
          <FieldError message={errors.typedName?.message} />
          <UnseatedPlayerChips seatOrder={seatOrder} onSelect={({ id }) => seatPlayer(id)} />
        </Section>
        <SetupOptions players={players} firstDealerId={firstDealerId} />
      </SeatList>
    </Screen>
  );
}
