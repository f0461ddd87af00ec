import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useOpenRound } from "@/contexts/RoundContext";
import { useRoundPlayers } from "@/hooks/useRoundPlayers";
import { Divider, EmptyState } from "@/ui";
import { useGameCommands } from "../useGameCommands";
import { GameRow } from "./GameRow";

/** The games in Skat notation, newest first. */
export function GameHistory() {
  const { t } = useTranslation();
  const round = useOpenRound();
  const roundPlayers = useRoundPlayers(round);
  const { showGameMenu } = useGameCommands();
  const games = useMemo(() => [...round.games].reverse(), [round.games]);

  return (
    <View style={styles.card}>
      {games.length === 0 ? (
        <EmptyState
          icon="list-outline"
          title={t("skat.results.noGames")}
          message={t("round.noGamesMessage")}
        />
      ) : (
        <FlatList
          data={games}
          windowSize={5}
          keyExtractor={({ id }) => id}
          ItemSeparatorComponent={Divider}
          renderItem={({ item }) => (
            <GameRow game={item} roundPlayers={roundPlayers} onPress={showGameMenu} />
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    flex: 1,
    overflow: "hidden",
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.surface,
  },
}));
