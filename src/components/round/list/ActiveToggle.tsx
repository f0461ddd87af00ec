import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import type { RoundPlayer } from "@/lib/players/roundPlayers";
import { IconButton } from "@/ui";
import { TILE_COLORS, type TileModel } from "./tileModel";

interface ActiveToggleProps {
  player: RoundPlayer;
  state: TileModel["state"];
  isSpacious: boolean;
  onToggle: (playerId: string) => void;
}

/** The pause button in a tile's corner. */
export const ActiveToggle = memo(function ActiveToggle({
  player,
  state,
  isSpacious,
  onToggle,
}: ActiveToggleProps) {
  const { t } = useTranslation();
  const isInactive = state === "inactive";
  return (
    <IconButton
      icon={isInactive ? "play-circle" : "pause-circle-outline"}
      color={TILE_COLORS[state].secondary}
      label={t(isInactive ? "round.setActive" : "round.setInactive", { name: player.name })}
      onPress={() => onToggle(player.id)}
      style={styles.toggle(isSpacious)}
    />
  );
});

const styles = StyleSheet.create((theme) => ({
  toggle: (isSpacious: boolean) => ({
    position: "absolute",
    top: theme.space(isSpacious ? 3 : 0),
    right: theme.space(isSpacious ? 1.5 : 0),
  }),
}));
