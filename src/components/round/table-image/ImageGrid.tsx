import { Path } from "react-native-svg";
import type { SheetRow } from "@/lib/scoring/scoreSheet";
import { lightTheme } from "@/theme/themes";
import { type ImageLayout, MARGIN, NAME_COLUMN_X, ROW_HEIGHT, type Span } from "./imageLayout";

const { colors } = lightTheme;

interface ImageGridProps {
  layout: ImageLayout;
  rows: SheetRow[];
}

function traceBox({ x, width }: Span, top: number, bottom: number): string {
  return `M${x} ${top}h${width}V${bottom}H${x}Z`;
}

function traceVerticalLine(x: number, top: number, bottom: number): string {
  return `M${x} ${top}V${bottom}`;
}

/** The table's fills and lines. Each style is one path, however many cells it covers. */
export function ImageGrid({ layout, rows }: ImageGridProps) {
  const { gameColumns, playerColumns, headerY, openingY, gamesY, closingY, bottomY } = layout;
  const table = { x: MARGIN, width: layout.width - 2 * MARGIN };
  const traceHorizontalLine = (y: number) => `M${table.x} ${y}h${table.width}`;
  const getRowY = (rowIndex: number) => gamesY + rowIndex * ROW_HEIGHT;
  const frame = traceBox(table, headerY, bottomY);

  const shadedBoxes = [
    traceBox(table, openingY, gamesY),
    traceBox(table, closingY, bottomY),
    ...rows.flatMap(({ game }, index) =>
      playerColumns
        .filter(({ id }) => id === game.dealerId)
        .map((column) => traceBox(column, getRowY(index), getRowY(index + 1))),
    ),
  ];
  const thinLines = [
    ...Array.from({ length: (bottomY - gamesY) / ROW_HEIGHT }, (_, index) =>
      traceHorizontalLine(getRowY(index)),
    ),
    ...[NAME_COLUMN_X, ...gameColumns.map(({ x }) => x)].flatMap((x) => [
      traceVerticalLine(x, headerY, openingY),
      traceVerticalLine(x, gamesY, closingY),
    ]),
    ...playerColumns.map(({ x }) => traceVerticalLine(x, headerY, bottomY)),
  ];
  const heavyLines = [
    frame,
    ...[openingY, closingY, bottomY - ROW_HEIGHT].map(traceHorizontalLine),
    ...rows.flatMap((row, index) =>
      row.endsRotation ? [traceHorizontalLine(getRowY(index + 1))] : [],
    ),
    ...playerColumns.slice(0, 1).map(({ x }) => traceVerticalLine(x, headerY, bottomY)),
  ];

  return (
    <>
      <Path d={frame} fill={colors.surface} />
      <Path d={shadedBoxes.join("")} fill={colors.surfaceVariant} />
      <Path d={thinLines.join("")} fill="none" stroke={colors.border} />
      <Path d={heavyLines.join("")} fill="none" stroke={colors.textSecondary} strokeWidth={1.25} />
    </>
  );
}
