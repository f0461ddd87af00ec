import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { ImportChanges } from "@/lib/import-export/countImportChanges";
import { Button } from "@/ui";
import { ImportOutcome } from "./ImportOutcome";

interface ImportResultProps {
  changes: ImportChanges;
}

export function ImportResult({ changes }: ImportResultProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sentences = [
    changes.roundCount > 0 &&
      t("transfer.import.doneMessage", {
        rounds: t("common.roundCount", { count: changes.roundCount }),
        games: t("common.gameCount", { count: changes.gameCount }),
      }),
    changes.newPlayerCount > 0 &&
      t("transfer.import.addedPlayers", { count: changes.newPlayerCount }),
  ];
  return (
    <ImportOutcome
      isSuccess
      title={t("transfer.import.doneTitle")}
      message={sentences.filter(Boolean).join("\n")}
    >
      <Button
        label={t("transfer.import.showRounds")}
        onPress={() => navigation.navigate("Tabs", { screen: "Rounds" }, { pop: true })}
      />
    </ImportOutcome>
  );
}
