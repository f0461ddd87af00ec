import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { PlayerAvatar } from "@/components/shared/PlayerAvatar";
import { formatScore, formatSignedScore } from "@/i18n/formatScore";
import type { RoundPlayer } from "@/lib/players/roundPlayers";
import { Icon, Pulse, Row, Text } from "@/ui";
import { TileBadges } from "./TileBadges";
import { fitFontSize, type TileLayout } from "./tileLayout";
import { TILE_COLORS, type TileModel } from "./tileModel";

interface TileContentProps {
  tile: TileModel;
  player: RoundPlayer;
  layout: TileLayout;
}

/** The avatar size, and the box that the other content leaves for the total. */
function getMetrics({ variant, width, height }: TileLayout) {
  switch (variant) {
    case "large":
      return { avatarSize: 48, totalBox: { width: width - 28, height: height - 136 } };
    case "wide":
      return {
        avatarSize: height < 120 ? 28 : 40,
        totalBox: { width: width - 200, height: height - (height < 120 ? 52 : 72) },
      };
    case "compact":
      return { avatarSize: 28, totalBox: { width: width - 24, height: height - 52 } };
  }
}

export function TileContent({ tile, player, layout }: TileContentProps) {
  const colors = TILE_COLORS[tile.state];
  const { avatarSize, totalBox } = getMetrics(layout);
  const isCompact = layout.variant === "compact";
  const hasBadgeRow = layout.variant === "large" || (isCompact && layout.height >= 124);
  const hasBadge = tile.state !== "waiting" || tile.isDealer;
  const totalText = formatScore(tile.total);
  const box = {
    width: totalBox.width - (isCompact && !hasBadgeRow && hasBadge ? 80 : 0),
    height:
      totalBox.height - (isCompact && hasBadgeRow ? 24 : 0) - (tile.limitFraction === null ? 0 : 8),
  };

  const avatar = (
    <PlayerAvatar
      player={player}
      size={avatarSize}
      ringColor={tile.state === "seated" ? "seatedTileRing" : undefined}
    />
  );
  const name = (
    <Row gap={1.5} style={styles.shrink}>
      <Text
        size={isCompact ? "headline" : "display"}
        weight="semibold"
        color={colors.text}
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.shrink}
      >
        {player.name}
      </Text>
      {tile.isLeader && <Icon name="trophy" size={isCompact ? 14 : 18} color={colors.trophy} />}
    </Row>
  );
  const total = (
    <Pulse value={tile.total}>
      <Text
        testID={`total-${player.name}`}
        size={fitFontSize(totalText, box, 56)}
        weight="bold"
        color={colors.text}
        isNumeric
        allowFontScaling={false}
      >
        {totalText}
      </Text>
    </Pulse>
  );
  const lastDelta = tile.lastDelta !== 0 && (
    <Text
      weight="semibold"
      color={tile.isLastDeltaGood ? colors.positive : colors.negative}
      isNumeric
      allowFontScaling={false}
    >
      {formatSignedScore(tile.lastDelta)}
    </Text>
  );
  const badgeRow = (
    <Row gap={1} style={styles.badgeRow}>
      <TileBadges tile={tile} />
      <View style={styles.spacer} />
      {lastDelta}
    </Row>
  );

  if (layout.variant === "large") {
    return (
      <>
        {avatar}
        <View>
          {name}
          <Row>{total}</Row>
        </View>
        {badgeRow}
      </>
    );
  }
  return (
    <>
      <Row style={styles.header}>
        {avatar}
        {name}
      </Row>
      <Row gap={1}>
        {total}
        {layout.variant === "wide" && lastDelta}
        <View style={styles.spacer} />
        {!hasBadgeRow && <TileBadges tile={tile} />}
      </Row>
      {hasBadgeRow && badgeRow}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { paddingRight: theme.space(7) },
  shrink: { flexShrink: 1 },
  spacer: { flex: 1 },
  badgeRow: { minHeight: 22 },
}));
