import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ProgressBar, Text } from "@/ui";

interface ReadingProgressProps {
  roundNumber: number;
  roundCount: number;
}

export function ReadingProgress({ roundNumber, roundCount }: ReadingProgressProps) {
  const { t } = useTranslation();
  const label = t("statistics.player.progress", { roundNumber, roundCount });
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.container}>
      <ProgressBar fraction={roundNumber / roundCount} />
      <Text size="footnote" color="textSecondary" align="center" isNumeric>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { gap: theme.space(2), padding: theme.space(8) },
}));
