import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, type ListRenderItem } from "react-native";
import { buildStartingRow, buildSummaryRows, type SummaryRow } from "@/i18n/sheetSummary";
import type { ScoreSheet, SheetRow } from "@/lib/scoring/scoreSheet";
import { useGameCommands } from "../useGameCommands";
import { TableBlankRow } from "./TableBlankRow";
import { useTableLayout } from "./TableContext";
import { TableGameRow } from "./TableGameRow";
import { TableSummaryRow } from "./TableSummaryRow";

type TableItem = SheetRow | SummaryRow | { gameNumber: number };

interface TableBodyProps {
  sheet: ScoreSheet;
  height: number;
}

function getItemKey(item: TableItem): string {
  if ("game" in item) return item.game.id;
  return "label" in item ? item.label : `blank-${item.gameNumber}`;
}

/** The list is inverted, so that it opens at the newest game without scrolling there. */
export function TableBody({ sheet, height }: TableBodyProps) {
  const { t } = useTranslation();
  const { rowHeight } = useTableLayout().metrics;
  const { editGame, showGameMenu } = useGameCommands();
  const [initialIds] = useState(() => new Set(sheet.rows.map(({ game }) => game.id)));
  const newId = sheet.rows.filter(({ game }) => !initialIds.has(game.id)).at(-1)?.game.id;
  const visibleRowCount = Math.floor(height / rowHeight);

  const items = useMemo<TableItem[]>(() => {
    const startingRow = buildStartingRow(t, sheet);
    const upperRows = startingRow ? [startingRow, ...sheet.rows] : sheet.rows;
    const summaryRows = buildSummaryRows(t, sheet);
    const blankRows = Array.from(
      { length: visibleRowCount - upperRows.length - summaryRows.length },
      (_, index) => ({ gameNumber: sheet.rows.length + index + 1 }),
    );
    return [...upperRows, ...blankRows, ...summaryRows].reverse();
  }, [t, sheet, visibleRowCount]);

  const renderItem = useCallback<ListRenderItem<TableItem>>(
    ({ item }) => {
      if ("game" in item)
        return (
          <TableGameRow
            row={item}
            isNew={item.game.id === newId}
            onPress={editGame}
            onLongPress={showGameMenu}
          />
        );
      return "label" in item ? (
        <TableSummaryRow row={item} />
      ) : (
        <TableBlankRow gameNumber={item.gameNumber} />
      );
    },
    [editGame, showGameMenu, newId],
  );

  return (
    <FlatList
      inverted
      nestedScrollEnabled
      data={items}
      initialNumToRender={visibleRowCount}
      windowSize={3}
      keyExtractor={getItemKey}
      getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
      renderItem={renderItem}
    />
  );
}
