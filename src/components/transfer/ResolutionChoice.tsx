import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { ConflictResolution } from "@/lib/import-export/buildImportBatch";
import { Card, ChipGroup, Text } from "@/ui";

const RESOLUTIONS: ConflictResolution[] = ["keepBoth", "replace", "skip"];

interface ResolutionChoiceProps {
  title: string;
  detail?: string;
  resolution: ConflictResolution | undefined;
  onSelect: (resolution: ConflictResolution) => void;
}

export function ResolutionChoice({ title, detail, resolution, onSelect }: ResolutionChoiceProps) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.content}>
        <View>
          <Text weight="semibold">{title}</Text>
          {detail && (
            <Text size="footnote" color="textSecondary">
              {detail}
            </Text>
          )}
        </View>
        <ChipGroup
          label={title}
          options={RESOLUTIONS.map((value) => ({
            value,
            label: t(`transfer.import.resolutions.${value}`),
          }))}
          selectedValue={resolution}
          onSelect={onSelect}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { marginBottom: theme.space(2) },
  content: { gap: theme.space(2.5), padding: theme.space(3.5) },
}));
