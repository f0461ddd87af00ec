import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { ResolutionsByRoundId } from "@/hooks/transfer/useImportFlow";
import type { ConflictResolution } from "@/lib/import-export/buildImportBatch";
import { countImportChanges } from "@/lib/import-export/countImportChanges";
import type { ImportPlan } from "@/lib/import-export/planImport";
import { Button, Screen, Section } from "@/ui";
import { ConflictChoice } from "./ConflictChoice";
import { ImportOverview } from "./ImportOverview";
import { ResolutionChoice } from "./ResolutionChoice";

interface ImportSummaryProps {
  fileName: string;
  plan: ImportPlan;
  onConfirm: (resolutions: ResolutionsByRoundId) => void;
}

function resolveAllConflicts(plan: ImportPlan, resolution: ConflictResolution) {
  return Object.fromEntries(plan.conflicts.map(({ localRound }) => [localRound.id, resolution]));
}

/** Returns undefined if the resolutions differ. */
function getCommonResolution(resolutions: ResolutionsByRoundId): ConflictResolution | undefined {
  const distinctResolutions = [...new Set(Object.values(resolutions))];
  return distinctResolutions.length === 1 ? distinctResolutions[0] : undefined;
}

export function ImportSummary({ fileName, plan, onConfirm }: ImportSummaryProps) {
  const { t } = useTranslation();
  const [resolutions, setResolutions] = useState(() => resolveAllConflicts(plan, "keepBoth"));
  const changes = countImportChanges(plan, resolutions);
  const isEmpty = changes.roundCount + changes.newPlayerCount === 0;
  const conflictCount = plan.conflicts.length;

  const header = (
    <View style={styles.header}>
      <ImportOverview fileName={fileName} plan={plan} changes={changes} />
      {conflictCount > 0 && (
        <Section title={t("transfer.import.conflicts", { count: conflictCount })}>
          {conflictCount > 1 && (
            <ResolutionChoice
              title={t("transfer.import.allConflicts")}
              resolution={getCommonResolution(resolutions)}
              onSelect={(resolution) => setResolutions(resolveAllConflicts(plan, resolution))}
            />
          )}
        </Section>
      )}
    </View>
  );

  return (
    <Screen
      footer={
        <Button
          label={t(isEmpty ? "transfer.import.nothingToImport" : "transfer.import.confirm")}
          isDisabled={isEmpty}
          onPress={() => onConfirm(resolutions)}
        />
      }
    >
      <FlatList
        data={plan.conflicts}
        extraData={resolutions}
        keyExtractor={({ localRound }) => localRound.id}
        initialNumToRender={5}
        windowSize={5}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <ConflictChoice
            conflict={item}
            resolution={resolutions[item.localRound.id]}
            onSelect={(resolution) =>
              setResolutions((current) => ({ ...current, [item.localRound.id]: resolution }))
            }
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: { paddingHorizontal: theme.space(4), paddingVertical: theme.space(3) },
  header: { gap: theme.space(5), marginBottom: theme.space(1.5) },
}));
