import { useIsFocused } from "@react-navigation/native";
import { useEffect, useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { EditPlayerButton } from "@/components/player-statistics/EditPlayerButton";
import { PlayerOverview } from "@/components/player-statistics/PlayerOverview";
import { useSavedPlayers } from "@/contexts/PlayersContext";
import type { RootScreenProps } from "@/navigators/paramLists";
import { Screen } from "@/ui";

export function PlayerStatisticsScreen({ navigation, route }: RootScreenProps<"PlayerStatistics">) {
  const { t } = useTranslation();
  const { playerId } = route.params;
  const player = useSavedPlayers().players.find(({ id }) => id === playerId);
  const isFocused = useIsFocused();

  useLayoutEffect(() => {
    navigation.setOptions({
      title: t("statistics.title"),
      headerRight: () => <EditPlayerButton playerId={playerId} />,
    });
  }, [navigation, t, playerId]);

  // The editor above this screen can delete the player.
  useEffect(() => {
    if (isFocused && !player) navigation.goBack();
  }, [navigation, isFocused, player]);

  return <Screen>{player && <PlayerOverview player={player} />}</Screen>;
}
