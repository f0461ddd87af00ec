import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "./Text";

interface HeaderTitleProps {
  title: string;
  subtitle: string;
}

/** A two-line navigation title for use on `roundBackground`. The header's height is fixed. */
export function HeaderTitle({ title, subtitle }: HeaderTitleProps) {
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: 1.15, align: "center" } as const;
  return (
    <View style={styles.container}>
      <Text role="heading" size="headline" weight="semibold" color="onRound" {...lineProps}>
        {title}
      </Text>
      <Text size="caption" color="onRoundSecondary" {...lineProps}>
        {subtitle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  container: { maxWidth: runtime.screen.width - 4 * theme.minTouchSize - theme.space(2) },
}));
