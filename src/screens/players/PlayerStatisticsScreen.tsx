import { useLayoutEffect } from "react";
import { EditPlayerButton } from "@/components/player-statistics/EditPlayerButton";
import { PlayerOverview } from "@/components/player-statistics/PlayerOverview";
import { useSavedPlayers } from "@/contexts/PlayersContext";
import type { RootScreenProps } from "@/navigators/paramLists";
import { Screen } from "@/ui";

export function PlayerStatisticsScreen({ navigation, route }: RootScreenProps<"PlayerStatistics">) {
  const { playerId } = route.params;
  // Undefined between the deletion in the editor above and the return to the tabs.
  const player = useSavedPlayers().players.find(({ id }) => id === playerId);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: "",
      headerRight: () => <EditPlayerButton playerId={playerId} />,
    });
  }, [navigation, playerId]);

  return <Screen>{player && <PlayerOverview player={player} />}</Screen>;
}
