import { useTranslation } from "react-i18next";
import { RoundFrame } from "@/components/round/RoundFrame";
import { SeatList } from "@/components/setup/SeatList";
import { useOpenRound } from "@/contexts/RoundContext";
import { useRoundAction } from "@/hooks/round/useRoundAction";
import { useRoundPlayers } from "@/hooks/useRoundPlayers";
import { removePlayer, reorderSeats } from "@/lib/round/seatActions";
import type { RoundScreenProps } from "@/navigators/paramLists";
import { ListRow, Section } from "@/ui";

export function SeatsScreen({ navigation }: RoundScreenProps<"Seats">) {
  const { t } = useTranslation();
  const round = useOpenRound();
  const { players } = useRoundPlayers(round);
  const runAction = useRoundAction();
  const isOpen = round.status === "open";

  function getBadge(playerId: string) {
    if (round.inactive.includes(playerId))
      return { label: t("skat.seats.inactive"), isMuted: true };
    return isOpen && playerId === round.dealerId ? { label: t("skat.seats.dealer") } : undefined;
  }

  return (
    <RoundFrame>
      <SeatList
        players={players}
        getBadge={getBadge}
        canRemove={(playerId) => removePlayer(round, playerId).isOk()}
        onRemove={(playerId) => runAction((latest) => removePlayer(latest, playerId))}
        onReorder={(seatOrder) => runAction((latest) => reorderSeats(latest, seatOrder))}
        lastRow={
          <ListRow
            icon="person-add-outline"
            title={t("setup.lateJoiner.title")}
            subtitle={isOpen ? undefined : t("round.errors.roundFinished")}
            onPress={isOpen ? () => navigation.navigate("LateJoiner") : undefined}
          />
        }
      >
        <Section note={t("setup.seatsNote")} />
      </SeatList>
    </RoundFrame>
  );
}
