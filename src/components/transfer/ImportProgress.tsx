import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { EmptyState, ProgressBar, Screen, Text } from "@/ui";

interface ImportProgressProps {
  stage: "checking" | "writing";
  fileName: string;
  percentage: number;
}

export function ImportProgress({ stage, fileName, percentage }: ImportProgressProps) {
  const { t } = useTranslation();
  const title = t(`transfer.import.${stage}`);
  return (
    <Screen>
      <EmptyState icon="download-outline" title={title} message={fileName}>
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percentage}
          style={styles.progress}
        >
          <ProgressBar fraction={percentage / 100} />
          <Text isNumeric weight="semibold" color="textSecondary" align="center">
            {t("transfer.percentage", { percentage })}
          </Text>
        </View>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  progress: { gap: theme.space(2) },
}));
