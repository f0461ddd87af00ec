import { memo, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { Chip, Row, Text, useOptionSheet, ValueChip } from "@/ui";
import type { DispatchEntryAction } from "./types";

const CHIP_COUNTS = [1, 2, 3, 4];
const SHEET_COUNTS = [5, 6, 7, 8, 9, 10, 11];

interface MatadorRowProps {
  withMatadors: boolean;
  /** Null if the selection is in the other row. */
  selectedCount: number | null;
  maxCount: number;
  dispatch: DispatchEntryAction;
}

export const MatadorRow = memo(function MatadorRow({
  withMatadors,
  selectedCount,
  maxCount,
  dispatch,
}: MatadorRowProps) {
  const { t } = useTranslation();
  const showOptionSheet = useOptionSheet();
  const side = withMatadors ? "with" : "without";
  const formatLabel = (matadors: number | string) => t(`skat.notation.${side}`, { matadors });
  const selectCount = useCallback(
    (matadors: number) => dispatch({ type: "selectMatadors", matadors, withMatadors }),
    [dispatch, withMatadors],
  );
  const isSheetCountSelected = selectedCount !== null && SHEET_COUNTS.includes(selectedCount);
  const sheetLabel = isSheetCountSelected ? `${selectedCount}` : t("entry.moreMatadors");

  function showSheet() {
    const options = SHEET_COUNTS.filter((count) => count <= maxCount).map((count) => ({
      label: formatLabel(count),
      isSelected: count === selectedCount,
      onSelect: () => selectCount(count),
    }));
    showOptionSheet({ title: t("entry.matadors"), options });
  }

  return (
    <Row gap={1.5}>
      <Text aria-hidden maxFontSizeMultiplier={1.15} style={styles.side}>
        {t(`entry.${side}`)}
      </Text>
      {CHIP_COUNTS.map((count) => (
        <ValueChip
          key={count}
          value={count}
          size="headline"
          label={`${count}`}
          accessibilityLabel={formatLabel(count)}
          isSelected={count === selectedCount}
          onSelect={selectCount}
          style={styles.chip}
        />
      ))}
      <Chip
        size="headline"
        label={sheetLabel}
        accessibilityLabel={formatLabel(sheetLabel)}
        isSelected={isSheetCountSelected}
        isDisabled={maxCount <= CHIP_COUNTS.length}
        onPress={showSheet}
        style={styles.chip}
      />
    </Row>
  );
});

const styles = StyleSheet.create((theme) => ({
  side: { width: 66, paddingLeft: theme.space(1) },
  chip: { flex: 1 },
}));
