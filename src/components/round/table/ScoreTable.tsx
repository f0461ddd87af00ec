import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { useOpenRound } from "@/contexts/RoundContext";
import type { Size } from "@/hooks/useLayoutSize";
import { useRoundPlayers } from "@/hooks/useRoundPlayers";
import { buildTotalRow } from "@/i18n/sheetSummary";
import { buildScoreSheet } from "@/lib/scoring/scoreSheet";
import { useSeatCommands } from "../useSeatCommands";
import { TableBody } from "./TableBody";
import { TableContext } from "./TableContext";
import { TABLE_HEADER_HEIGHT, TableHeader } from "./TableHeader";
import { TableSummaryRow } from "./TableSummaryRow";
import { computeTableMetrics, measureColumns } from "./tableMetrics";

/** Above this, a small phone would show a single player's column. */
const MAX_FONT_SCALE = 1.25;

interface ScoreTableProps {
  area: Size;
}

export function ScoreTable({ area }: ScoreTableProps) {
  const { t } = useTranslation();
  const round = useOpenRound();
  const roundPlayers = useRoundPlayers(round);
  const { selectDeclarer } = useSeatCommands();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const sheet = useMemo(() => buildScoreSheet(round), [round]);

  const scrollOffset = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.x));
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollOffset.get() }] }));

  // Every cell reads the layout, so it must not change with each game.
  const { numberLength, valueLength, scoreLength } = measureColumns(sheet);
  const rowsHeight = area.height - TABLE_HEADER_HEIGHT;
  const layout = useMemo(() => {
    const metrics = computeTableMetrics(
      { numberLength, valueLength, scoreLength },
      {
        playerCount: roundPlayers.players.length,
        availableWidth: area.width,
        fontScale,
      },
    );
    // The rows share the spare height, so that the first one is not cut off under the header.
    const rowCount = Math.max(2, Math.floor(rowsHeight / metrics.rowHeight));
    const rowHeight = Math.max(metrics.rowHeight, Math.floor(rowsHeight / rowCount));
    return {
      metrics: { ...metrics, rowHeight },
      bodyHeight: (rowCount - 1) * rowHeight,
      roundPlayers,
      pinnedStyle: metrics.totalWidth > area.width ? pinnedStyle : null,
    };
  }, [
    numberLength,
    valueLength,
    scoreLength,
    area.width,
    rowsHeight,
    fontScale,
    roundPlayers,
    pinnedStyle,
  ]);

  const { metrics, bodyHeight } = layout;

  return (
    <TableContext value={layout}>
      <View testID="score-table" style={styles.card}>
        <Animated.ScrollView
          horizontal
          bounces={false}
          scrollEventThrottle={16}
          onScroll={onScroll}
        >
          <View
            style={styles.sheet(
              metrics.totalWidth,
              TABLE_HEADER_HEIGHT + bodyHeight + metrics.rowHeight,
            )}
          >
            <TableHeader onPressPlayer={selectDeclarer} />
            <TableBody sheet={sheet} height={bodyHeight} />
            <TableSummaryRow row={buildTotalRow(t, sheet)} isTotal />
          </View>
        </Animated.ScrollView>
      </View>
    </TableContext>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    overflow: "hidden",
    borderRadius: theme.radius.button,
    backgroundColor: theme.colors.surface,
  },
  sheet: (width: number, height: number) => ({ width, height }),
}));
