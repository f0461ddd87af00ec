import { ScrollView } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useOpenRound } from "@/contexts/RoundContext";
import type { Size } from "@/hooks/useLayoutSize";
import { useRoundPlayers } from "@/hooks/useRoundPlayers";
import { useSeatCommands } from "../useSeatCommands";
import { PlayerTile } from "./PlayerTile";
import { computeTileLayout, TILE_GAP } from "./tileLayout";
import { buildTileModels, sortNextGameFirst } from "./tileModel";

interface TileGridProps {
  area: Size;
}

export function TileGrid({ area }: TileGridProps) {
  const round = useOpenRound();
  const { getPlayer } = useRoundPlayers(round);
  const { selectDeclarer, togglePlayerActive } = useSeatCommands();
  const layout = computeTileLayout(area, round.seatOrder.length);
  const tiles = buildTileModels(round);

  // In a scrolling grid, a new dealer remounts it at the top, where the next game's players are.
  return (
    <ScrollView
      key={layout.overflows ? round.dealerId : undefined}
      scrollEnabled={layout.overflows}
      contentContainerStyle={styles.grid}
    >
      {(layout.overflows ? sortNextGameFirst(tiles) : tiles).map((tile) => (
        <PlayerTile
          key={tile.playerId}
          tile={tile}
          player={getPlayer(tile.playerId)}
          layout={layout}
          onPress={selectDeclarer}
          onToggleActive={togglePlayerActive}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: TILE_GAP },
});
