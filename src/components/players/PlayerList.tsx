import { FlatList } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useRoundCounts } from "@/hooks/players/useRoundCounts";
import type { Player } from "@/lib/schema/player";
import { Card, Divider } from "@/ui";
import { PlayerRow } from "./PlayerRow";

interface PlayerListProps {
  players: Player[];
}

export function PlayerList({ players }: PlayerListProps) {
  const roundCounts = useRoundCounts();
  return (
    <Card style={styles.card}>
      <FlatList
        data={players}
        extraData={roundCounts}
        keyExtractor={({ id }) => id}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <PlayerRow player={item} roundCount={roundCounts && (roundCounts.get(item.id) ?? 0)} />
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    flexShrink: 1,
    marginHorizontal: theme.space(4),
    marginTop: theme.space(1),
    marginBottom: theme.space(3),
  },
}));
