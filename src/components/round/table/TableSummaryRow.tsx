import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { SummaryRow } from "@/i18n/sheetSummary";
import { PinnedCell } from "./PinnedCell";
import { rowStyles } from "./rowStyles";
import { TableCell } from "./TableCell";
import { useTableLayout } from "./TableContext";

interface TableSummaryRowProps {
  row: SummaryRow;
  isTotal?: boolean;
}

export function TableSummaryRow({ row, isTotal = false }: TableSummaryRowProps) {
  const { metrics, roundPlayers } = useTableLayout();
  const { players } = roundPlayers;
  const labelWidth = metrics.numberWidth + metrics.gameWidth + metrics.valueWidth;
  const cellProps = { isBold: isTotal, fill: "surfaceVariant" } as const;
  const namedCells = players.map(({ name }, seatIndex) => `${name} ${row.cells[seatIndex]}`);

  return (
    <View
      accessible
      role="group"
      aria-label={`${row.label}: ${namedCells.join(", ")}`}
      style={rowStyles.row(metrics.rowHeight, false)}
    >
      <PinnedCell>
        <TableCell text={isTotal ? "Σ" : ""} width={metrics.numberWidth} {...cellProps} />
      </PinnedCell>
      <View style={styles.label(metrics.numberWidth)}>
        <TableCell text={row.label} width={labelWidth} isLabel {...cellProps} />
      </View>
      {players.map(({ id }, seatIndex) => (
        <TableCell
          key={id}
          text={row.cells[seatIndex] ?? ""}
          width={metrics.playerWidth}
          {...cellProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The label covers the pinned cell until it scrolls out of view.
  label: (numberWidth: number) => ({ marginLeft: -numberWidth, zIndex: 2 }),
});
