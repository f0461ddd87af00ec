import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Chip } from "./Chip";

interface ChipGroupProps<Value> {
  /** The accessibility label. */
  label: string;
  options: { value: Value; label: string }[];
  selectedValue: Value | undefined;
  /** Balances the rows of a group that needs more than one. */
  maxColumnCount?: number;
  onSelect: (value: Value) => void;
}

/** A single choice between chips that wrap and fill the width. */
export function ChipGroup<Value>({
  label,
  options,
  selectedValue,
  maxColumnCount,
  onSelect,
}: ChipGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === selectedValue}
          onPress={() => onSelect(option.value)}
          style={styles.chip(maxColumnCount)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  group: { flexDirection: "row", flexWrap: "wrap", gap: theme.space(1.5) },
  chip: (maxColumnCount: number | undefined) => ({
    flexGrow: 1,
    minWidth: maxColumnCount ? `${100 / (maxColumnCount + 1)}%` : theme.minTouchSize,
    maxWidth: "100%",
    paddingHorizontal: theme.space(2),
  }),
}));
