import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { ImportChanges } from "@/lib/import-export/countImportChanges";
import type { ImportPlan } from "@/lib/import-export/planImport";
import { Card, type IconName, ListRow, Section, Text } from "@/ui";

const MAX_NAMED_PLAYER_COUNT = 8;

interface ImportOverviewProps {
  fileName: string;
  plan: ImportPlan;
  changes: ImportChanges;
}

export function ImportOverview({ fileName, plan, changes }: ImportOverviewProps) {
  const { t } = useTranslation();
  const { newPlayers, matchedPlayerCount } = plan;
  const names = newPlayers.slice(0, MAX_NAMED_PLAYER_COUNT).map(({ name }) => name);
  if (newPlayers.length > names.length) names.push("…");

  const rows: { icon: IconName; title: string; subtitle?: string; count: number }[] = [
    { icon: "albums-outline", title: t("transfer.import.rounds"), count: changes.roundCount },
    { icon: "list-outline", title: t("transfer.import.games"), count: changes.gameCount },
    {
      icon: "people-outline",
      title: t("transfer.import.newPlayers"),
      subtitle: names.join(", ") || undefined,
      count: changes.newPlayerCount,
    },
  ];

  return (
    <View style={styles.overview}>
      <Card>
        <ListRow icon="document-text-outline" title={fileName} />
      </Card>
      <Section
        title={t("transfer.import.changes")}
        note={
          matchedPlayerCount > 0
            ? t("transfer.import.matchedPlayers", { count: matchedPlayerCount })
            : undefined
        }
      >
        <Card>
          {rows.map(({ count, ...row }) => (
            <ListRow
              key={row.icon}
              {...row}
              trailing={
                <Text isNumeric size="title" weight="bold">
                  {count}
                </Text>
              }
            />
          ))}
        </Card>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  overview: { gap: theme.space(4) },
}));
