import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { PlayerAvatar } from "@/components/shared/PlayerAvatar";
import type { Size } from "@/hooks/useLayoutSize";
import { formatScore, formatSignedScore } from "@/i18n/formatScore";
import type { RoundPlayer } from "@/lib/players/roundPlayers";
import { Row, Text } from "@/ui";
import { TileBadges } from "./TileBadges";
import { TileName } from "./TileName";
import { TileTotal } from "./TileTotal";
import { fitFontSize, isTileSpacious, type TileLayout } from "./tileLayout";
import { TILE_COLORS, type TileModel } from "./tileModel";

/** The longest name that fits a large tile in the large font. */
const MAX_LARGE_NAME_LENGTH = 8;
/** The longest total that leaves room for a badge on a small tile. */
const MAX_BADGED_TOTAL_LENGTH = 3;
const LIMIT_BAR_HEIGHT = 10;

interface TileContentProps {
  tile: TileModel;
  player: RoundPlayer;
  layout: TileLayout;
}

export function TileContent({ tile, player, layout }: TileContentProps) {
  const { name } = player;
  const { variant, width, height } = layout;
  const colors = TILE_COLORS[tile.state];
  const isSpacious = isTileSpacious(layout);

  const avatar = (
    <PlayerAvatar player={player} size={isSpacious ? 44 : 28} ringColor="tileAvatarRing" />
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
  const header = (
    <Row gap={isSpacious ? 3 : 2} style={styles.header}>
      {avatar}
      <TileName state={tile.state} isLeader={tile.isLeader} name={name} isLarge={isSpacious} />
    </Row>
  );
  const badgeRow = (
    <Row gap={1} style={styles.badgeRow}>
      <TileBadges tile={tile} />
      <View style={styles.spacer} />
      {lastDelta}
    </Row>
  );

  /** `box` is the space that the tile's other content leaves. */
  function renderTotal(box: Size, maxFontSize: number) {
    const barHeight = tile.limitFraction === null ? 0 : LIMIT_BAR_HEIGHT;
    const fontSize = fitFontSize(
      formatScore(tile.total),
      { ...box, height: box.height - barHeight },
      maxFontSize,
    );
    return <TileTotal total={tile.total} color={colors.text} name={name} fontSize={fontSize} />;
  }

  switch (variant) {
    case "wide":
      return (
        <>
          {header}
          <Row gap={1.5}>
            <TileBadges tile={tile} fitsTwo />
            <View style={styles.spacer} />
            {lastDelta}
            {renderTotal(
              {
                width: width - (tile.isDealer ? 230 : 165),
                height: height - (isSpacious ? 70 : 46),
              },
              64,
            )}
          </Row>
        </>
      );
    case "large":
      return (
        <>
          {avatar}
          <View>
            <TileName
              state={tile.state}
              isLeader={tile.isLeader}
              name={name}
              isLarge={name.length <= MAX_LARGE_NAME_LENGTH}
              maxLineCount={name.length <= MAX_LARGE_NAME_LENGTH ? 1 : 2}
            />
            <Row>{renderTotal({ width: width - 30, height: height - 140 }, 56)}</Row>
          </View>
          {badgeRow}
        </>
      );
    case "medium":
      return (
        <>
          {header}
          <Row>{renderTotal({ width: width - 24, height: height - 74 }, 56)}</Row>
          {badgeRow}
        </>
      );
    case "small": {
      const hasBadge = formatScore(tile.total).length <= MAX_BADGED_TOTAL_LENGTH;
      return (
        <>
          {header}
          <Row gap={0}>
            {renderTotal({ width: width - (hasBadge ? 108 : 24), height: height - 48 }, 34)}
            <View style={styles.spacer} />
            {hasBadge && <TileBadges tile={tile} />}
          </Row>
        </>
      );
    }
  }
}

const styles = StyleSheet.create((theme) => ({
  header: { paddingRight: theme.space(7) },
  spacer: { flex: 1 },
  badgeRow: { minHeight: 22 },
}));
