import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value extends string> {
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** Tabs for use on `roundBackground`. */
export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>) {
  return (
    <View role="tablist" style={styles.track}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text
              weight="semibold"
              maxFontSizeMultiplier={1.3}
              color={isSelected ? "roundBackground" : "onRoundSecondary"}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    flexDirection: "row",
    borderRadius: theme.radius.button,
    backgroundColor: theme.colors.roundSurface,
  },
  segment: {
    flex: 1,
    minHeight: theme.minTouchSize,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radius.button,
    borderWidth: 3,
    borderColor: theme.colors.roundSurface,
  },
  selectedSegment: { backgroundColor: theme.colors.onRound },
}));
