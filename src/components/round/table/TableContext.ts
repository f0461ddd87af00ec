import { createContext } from "react";
import type { ViewStyle } from "react-native";
import type { AnimatedStyle } from "react-native-reanimated";
import { useRequiredContext } from "@/contexts/useRequiredContext";
import type { RoundPlayers } from "@/hooks/useRoundPlayers";
import type { TableMetrics } from "./tableMetrics";

interface TableLayout {
  metrics: TableMetrics;
  roundPlayers: RoundPlayers;
  /** Offsets a cell by the horizontal scroll position. Null if the table fits its width. */
  pinnedStyle: AnimatedStyle<ViewStyle> | null;
}

export const TableContext = createContext<TableLayout | null>(null);

export function useTableLayout(): TableLayout {
  return useRequiredContext(TableContext, "TableContext");
}
