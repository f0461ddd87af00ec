import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { DeclarerRecord } from "@/lib/statistics/declarerRecord";
import type { ColorName } from "@/theme/themes";

const BAR_HEIGHT = 7;

interface WonLostBarProps {
  record: DeclarerRecord;
  /** The number of games that fills the width. */
  maxGameCount: number;
}

/** Decorative: the counts must also appear as text. */
export function WonLostBar({ record: { gameCount, wonCount }, maxGameCount }: WonLostBarProps) {
  return (
    <View style={styles.track}>
      <View style={styles.bar(gameCount / Math.max(1, maxGameCount))}>
        {wonCount > 0 && <View style={styles.segment(wonCount, "positive")} />}
        {gameCount > wonCount && <View style={styles.segment(gameCount - wonCount, "negative")} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: { borderRadius: BAR_HEIGHT / 2, backgroundColor: theme.colors.surfaceVariant },
  bar: (fraction: number) => ({
    width: `${100 * fraction}%`,
    height: BAR_HEIGHT,
    flexDirection: "row",
    gap: 2,
  }),
  segment: (gameCount: number, color: ColorName) => ({
    flex: gameCount,
    borderRadius: BAR_HEIGHT / 2,
    backgroundColor: theme.colors[color],
  }),
}));
