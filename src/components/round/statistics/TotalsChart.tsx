import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useOpenRound } from "@/contexts/RoundContext";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useRoundPlayers } from "@/hooks/useRoundPlayers";
import { formatScore } from "@/i18n/formatScore";
import { formatChartSummary } from "@/i18n/statisticsText";
import { computeChartLayout, GAME_TICK_WIDTH } from "@/lib/statistics/chartLayout";
import { computeTotalSeries } from "@/lib/statistics/roundStatistics";
import { Card, Section, Text } from "@/ui";
import { ChartLabelColumn } from "./ChartLabelColumn";
import { ChartPlot } from "./ChartPlot";
import { CONNECTOR_WIDTH, LABEL_HEIGHT, MAX_LABEL_FONT_SCALE, PLOT_INSET } from "./chartMetrics";

const MIN_PLOT_HEIGHT = 176;

export function TotalsChart() {
  const { t } = useTranslation();
  const round = useOpenRound();
  const { getPlayer, getName } = useRoundPlayers(round);
  const { size, onLayout } = useLayoutSize({ width: 0, height: 0 });
  const width = size.width - CONNECTOR_WIDTH;
  const height = Math.max(MIN_PLOT_HEIGHT, LABEL_HEIGHT * round.seatOrder.length);
  const series = useMemo(() => computeTotalSeries(round), [round]);
  const layout = computeChartLayout(series, { width, height, labelHeight: LABEL_HEIGHT });

  const totalLabels = layout.totalTicks.map(({ total, y }) => {
    const text = formatScore(total);
    return { key: text, text, y };
  });
  const nameLabels = layout.lines.map(({ playerId, labelY }) => {
    const { name, colorIndex } = getPlayer(playerId);
    return { key: playerId, text: name, y: labelY, colorIndex };
  });

  return (
    <Section
      title={t(`statistics.${round.method === "bierlachs" ? "penaltyChartTitle" : "chartTitle"}`)}
    >
      <Card>
        <View
          accessible
          role="img"
          aria-label={formatChartSummary(t, series, round.games.length, getName)}
          style={styles.chart}
        >
          <ChartLabelColumn labels={totalLabels} />
          <View onLayout={onLayout} style={styles.plot(height)}>
            {width > 0 && (
              <>
                <ChartPlot layout={layout} width={width} height={height} getPlayer={getPlayer} />
                {layout.gameTicks.map(({ gameNumber, x }) => (
                  <Text
                    key={gameNumber}
                    size="caption"
                    color="textSecondary"
                    align="center"
                    isNumeric
                    maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                    style={styles.gameTick(x)}
                  >
                    {gameNumber}
                  </Text>
                ))}
              </>
            )}
          </View>
          <ChartLabelColumn labels={nameLabels} />
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  chart: { flexDirection: "row", gap: theme.space(1), padding: theme.space(3) },
  plot: (height: number) => ({ flex: 1, height: height + 2 * PLOT_INSET + LABEL_HEIGHT }),
  gameTick: (x: number) => ({
    position: "absolute",
    bottom: 0,
    left: x - GAME_TICK_WIDTH / 2,
    width: GAME_TICK_WIDTH,
  }),
}));
