import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { ColorName } from "@/theme/themes";

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. */
  fraction: number;
  color?: ColorName;
  trackColor?: ColorName;
}

/** Decorative: the value must also appear as text. */
export function ProgressBar({
  fraction,
  color = "primary",
  trackColor = "surfaceVariant",
}: ProgressBarProps) {
  const percentage = Math.round(100 * Math.min(1, Math.max(0, fraction)));
  return (
    <View style={styles.track(trackColor)}>
      <View style={styles.fill(percentage, color)} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: (color: ColorName) => ({
    height: 6,
    alignSelf: "stretch",
    borderRadius: 3,
    backgroundColor: theme.colors[color],
  }),
  fill: (percentage: number, color: ColorName) => ({
    width: `${percentage}%`,
    height: 6,
    borderRadius: 3,
    backgroundColor: theme.colors[color],
  }),
}));
