import { ScrollView } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Chip } from "./Chip";
import type { SheetOption } from "./OptionSheet";

interface OptionGridProps {
  options: SheetOption[];
  onPress: (option: SheetOption) => void;
}

/** Many options with short labels, such as numbers. The last visible row is cut to show scrolling. */
export function OptionGrid({ options, onPress }: OptionGridProps) {
  return (
    <ScrollView style={styles.viewport} contentContainerStyle={styles.grid}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="button"
          size="headline"
          label={option.label}
          onPress={() => onPress(option)}
          style={styles.chip}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  viewport: { maxHeight: 284 },
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: theme.space(1.5),
    paddingHorizontal: theme.space(4),
    paddingVertical: theme.space(2),
  },
  chip: { width: "18%", marginHorizontal: "1%" },
}));
