import { memo } from "react";
import { Chip, type ChipProps } from "./Chip";

interface ValueChipProps<Value> extends Omit<ChipProps, "onPress"> {
  value: Value;
  onSelect: (value: Value) => void;
}

function UnmemoizedValueChip<Value>({ value, onSelect, ...props }: ValueChipProps<Value>) {
  return <Chip {...props} onPress={() => onSelect(value)} />;
}

/** A chip that does not render again when a sibling is selected, if `onSelect` is memoized. */
export const ValueChip = memo(UnmemoizedValueChip) as typeof UnmemoizedValueChip;
