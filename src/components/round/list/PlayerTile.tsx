import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { formatScore } from "@/i18n/formatScore";
import type { RoundPlayer } from "@/lib/players/roundPlayers";
import { ProgressBar, Touchable } from "@/ui";
import { ActiveToggle } from "./ActiveToggle";
import { TileContent } from "./TileContent";
import { isTileSpacious, type TileLayout } from "./tileLayout";
import { TILE_COLORS, type TileModel } from "./tileModel";

const LIMIT_WARNING_FRACTION = 0.8;

interface PlayerTileProps {
  tile: TileModel;
  player: RoundPlayer;
  layout: TileLayout;
  onPress: (playerId: string) => void;
  onToggleActive: (playerId: string) => void;
}

export function PlayerTile({ tile, player, layout, onPress, onToggleActive }: PlayerTileProps) {
  const { t } = useTranslation();
  const { name } = player;
  const colors = TILE_COLORS[tile.state];
  const isInactive = tile.state === "inactive";
  const isSpacious = isTileSpacious(layout);
  const labelParts = [
    t("round.tileLabel", { name, total: formatScore(tile.total) }),
    tile.isLeader && t("round.leader"),
    tile.seat && t(`skat.seats.${tile.seat}`),
    tile.isDealer && t("skat.seats.dealer"),
    isInactive && t("skat.seats.inactive"),
  ];

  return (
    <View>
      <Touchable
        testID={`tile-${name}`}
        aria-label={labelParts.filter(Boolean).join(", ")}
        onPress={() => onPress(player.id)}
        style={[
          styles.tile(layout.width, layout.height, isSpacious),
          styles.surface(tile.state, player.colorIndex),
        ]}
      >
        <TileContent tile={tile} player={player} layout={layout} />
        {tile.limitFraction !== null && (
          <ProgressBar
            fraction={tile.limitFraction}
            color={tile.limitFraction >= LIMIT_WARNING_FRACTION ? colors.negative : colors.positive}
            trackColor={colors.overlay}
          />
        )}
      </Touchable>
      <ActiveToggle
        player={player}
        state={tile.state}
        isSpacious={isSpacious}
        onToggle={onToggleActive}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: (width: number, height: number, isSpacious: boolean) => ({
    width,
    height,
    justifyContent: "space-between",
    paddingHorizontal: theme.space(isSpacious ? 3.5 : 2.5),
    paddingVertical: theme.space(isSpacious ? 3 : 2),
    borderRadius: theme.radius.card,
  }),
  surface: (state: TileModel["state"], colorIndex: number) => ({
    borderWidth: 1,
    borderStyle: state === "inactive" ? "dashed" : "solid",
    borderColor: state === "inactive" ? theme.colors.roundBorder : "transparent",
    backgroundColor: {
      seated: theme.seatedTileFills[colorIndex],
      waiting: theme.colors.roundSurface,
      inactive: "transparent",
    }[state],
  }),
}));
