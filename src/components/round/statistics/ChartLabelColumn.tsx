import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "@/ui";
import { LABEL_HEIGHT, MAX_LABEL_FONT_SCALE } from "./chartMetrics";

interface ChartLabel {
  key: string;
  text: string;
  /** The label's centre, in plot coordinates. */
  y: number;
  /** Defined for a player's name, undefined for an axis label. */
  colorIndex?: number;
}

interface ChartLabelColumnProps {
  /** Top to bottom. */
  labels: ChartLabel[];
}

/** Labels are offset by margins, not absolutely, so the column is as wide as its widest label. */
export function ChartLabelColumn({ labels }: ChartLabelColumnProps) {
  return (
    <View style={styles.column}>
      {labels.map(({ key, text, y, colorIndex }, index) => {
        const previousY = labels[index - 1]?.y ?? -LABEL_HEIGHT;
        const isName = colorIndex !== undefined;
        return (
          <View key={key} style={styles.label(y - previousY - LABEL_HEIGHT)}>
            <Text
              size="caption"
              weight={isName ? "semibold" : "regular"}
              color="textSecondary"
              align={isName ? undefined : "right"}
              isNumeric={!isName}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              style={isName && styles.name(colorIndex)}
            >
              {text}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  column: { maxWidth: "26%" },
  label: (marginTop: number) => ({ marginTop, height: LABEL_HEIGHT, justifyContent: "center" }),
  name: (colorIndex: number) => ({ color: theme.playerTints[colorIndex] }),
}));
