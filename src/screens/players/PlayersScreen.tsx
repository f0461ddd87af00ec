import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { PlayerList } from "@/components/players/PlayerList";
import { useSavedPlayers } from "@/contexts/PlayersContext";
import { Button, EmptyState, IconButton, TabScreen } from "@/ui";

export function PlayersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { players } = useSavedPlayers();
  const addProps = { label: t("players.add"), onPress: () => navigation.navigate("PlayerEditor") };

  if (players.length === 0) {
    return (
      <TabScreen title={t("common.tabs.players")}>
        <EmptyState
          icon="people-outline"
          title={t("players.emptyTitle")}
          message={t("players.emptyMessage")}
        >
          <Button icon="add" {...addProps} />
        </EmptyState>
      </TabScreen>
    );
  }

  return (
    <TabScreen
      title={t("common.tabs.players")}
      action={<IconButton icon="add-circle" size={32} color="primary" {...addProps} />}
    >
      <PlayerList players={players} />
    </TabScreen>
  );
}
