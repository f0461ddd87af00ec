import Svg, { Circle, G, Line, Polyline } from "react-native-svg";
import { useUnistyles } from "react-native-unistyles";
import type { RoundPlayers } from "@/hooks/useRoundPlayers";
import type { ChartLayout } from "@/lib/statistics/chartLayout";
import { CONNECTOR_WIDTH, PLOT_INSET } from "./chartMetrics";

const MAX_BOLD_LINE_COUNT = 8;

interface ChartPlotProps {
  layout: ChartLayout;
  width: number;
  height: number;
  getPlayer: RoundPlayers["getPlayer"];
}

export function ChartPlot({ layout, width, height, getPlayer }: ChartPlotProps) {
  const { colors, playerTints } = useUnistyles().theme;
  const lineWidth = layout.lines.length > MAX_BOLD_LINE_COUNT ? 1.5 : 2.25;
  return (
    <Svg width={width + CONNECTOR_WIDTH} height={height + 2 * PLOT_INSET}>
      <G transform={`translate(0 ${PLOT_INSET})`}>
        {layout.totalTicks.map(({ total, y }) => (
          <Line
            key={total}
            x1={0}
            x2={width}
            y1={y}
            y2={y}
            stroke={total === 0 ? colors.textSecondary : colors.border}
          />
        ))}
        {layout.lines.map(({ playerId, points, endY, labelY }) => {
          const color = playerTints[getPlayer(playerId).colorIndex];
          return (
            <G key={playerId}>
              <Polyline
                points={points.map(({ x, y }) => `${x},${y}`).join(" ")}
                fill="none"
                stroke={color}
                strokeWidth={lineWidth}
                strokeLinejoin="round"
              />
              <Line x1={width} y1={endY} x2={width + CONNECTOR_WIDTH} y2={labelY} stroke={color} />
              <Circle cx={width} cy={endY} r={1.6 * lineWidth} fill={color} />
            </G>
          );
        })}
      </G>
    </Svg>
  );
}
