import { StyleSheet } from "react-native-unistyles";
import type { ColorName } from "@/theme/themes";
import { Text } from "@/ui";
import { useTableLayout } from "./TableContext";

interface TableCellProps {
  text: string;
  width: number;
  /** Labels are smaller and left-aligned. */
  isLabel?: boolean;
  isBold?: boolean;
  color?: ColorName;
  fill?: ColorName;
}

/** One `Text` without a wrapper view, because a screen shows well over a hundred cells. */
export function TableCell({
  text,
  width,
  isLabel = false,
  isBold = false,
  color,
  fill = "surface",
}: TableCellProps) {
  const { rowHeight, fontSize, smallFontSize } = useTableLayout().metrics;
  return (
    <Text
      size={isLabel && !isBold ? smallFontSize : fontSize}
      weight={isBold ? "bold" : "regular"}
      color={color}
      align={isLabel ? undefined : "right"}
      isNumeric={!isLabel}
      numberOfLines={1}
      allowFontScaling={false}
      style={styles.cell(width, rowHeight, fill, isLabel)}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create((theme) => ({
  cell: (width: number, height: number, fill: ColorName, isLabel: boolean) => ({
    width,
    height,
    lineHeight: height - 1,
    paddingLeft: isLabel ? theme.space(2) : 0,
    paddingRight: theme.space(1),
    borderRightWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors[fill],
  }),
}));
