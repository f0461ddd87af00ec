import type { SummaryRow } from "@/i18n/sheetSummary";
import { ImageText } from "./ImageText";
import { CELL_PADDING, type ImageLayout, MARGIN } from "./imageLayout";

interface ImageSummaryRowProps {
  layout: ImageLayout;
  row: SummaryRow;
  /** The middle of the row. */
  y: number;
  isBold?: boolean;
}

export function ImageSummaryRow({ layout, row, y, isBold = false }: ImageSummaryRowProps) {
  const weight = isBold ? "bold" : "regular";
  const labelRight = layout.playerColumns[0]?.x ?? MARGIN;
  return (
    <>
      <ImageText x={labelRight - CELL_PADDING} y={y} anchor="end" weight={weight}>
        {row.label}
      </ImageText>
      {layout.playerColumns.map(({ id, x, width }, seatIndex) => (
        <ImageText key={id} x={x + width - CELL_PADDING} y={y} anchor="end" weight={weight}>
          {row.cells[seatIndex] ?? ""}
        </ImageText>
      ))}
    </>
  );
}
