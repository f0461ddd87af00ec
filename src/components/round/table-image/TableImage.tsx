import Svg, { Rect } from "react-native-svg";
import type { Round } from "@/lib/schema/round";
import type { SheetPage } from "@/lib/table-image/sheetPages";
import { lightTheme } from "@/theme/themes";
import { ImageGameRow } from "./ImageGameRow";
import { ImageGrid } from "./ImageGrid";
import { ImageHeaderRow } from "./ImageHeaderRow";
import { ImageLegend } from "./ImageLegend";
import { ImageSummaryRow } from "./ImageSummaryRow";
import { ImageTitle } from "./ImageTitle";
import { type ImageLayout, ROW_HEIGHT } from "./imageLayout";

interface TableImageProps {
  round: Round;
  page: SheetPage;
  layout: ImageLayout;
}

function getRowMiddle(top: number, rowIndex: number): number {
  return top + (rowIndex + 0.5) * ROW_HEIGHT;
}

/** One page of the score sheet as an SVG that fills its parent. It is always light. */
export function TableImage({ round, page, layout }: TableImageProps) {
  const { width, height, openingRow, closingRows } = layout;
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="none">
      <Rect width={width} height={height} fill={lightTheme.colors.background} />
      <ImageTitle round={round} page={page} width={width} />
      <ImageGrid layout={layout} rows={page.rows} />
      <ImageHeaderRow layout={layout} />
      {openingRow && (
        <ImageSummaryRow layout={layout} row={openingRow} y={getRowMiddle(layout.openingY, 0)} />
      )}
      {page.rows.map((row, index) => (
        <ImageGameRow
          key={row.game.id}
          layout={layout}
          row={row}
          gameNumber={page.firstGameNumber + index}
          y={getRowMiddle(layout.gamesY, index)}
        />
      ))}
      {closingRows.map((row, index) => (
        <ImageSummaryRow
          key={row.label}
          layout={layout}
          row={row}
          y={getRowMiddle(layout.closingY, index)}
          isBold={index === closingRows.length - 1}
        />
      ))}
      <ImageLegend layout={layout} />
    </Svg>
  );
}
