import { useTranslation } from "react-i18next";
import { useSavedSettings } from "@/contexts/SettingsContext";
import { useFileImport } from "@/hooks/transfer/useFileImport";
import { useFullExport } from "@/hooks/transfer/useFullExport";
import { useRoundExportSheet } from "@/hooks/transfer/useRoundExportSheet";
import { useFormatters } from "@/hooks/useFormatters";
import { Card, ListRow, Section, Spinner } from "@/ui";

export function TransferSection() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { lastFullExportAt } = useSavedSettings().settings;
  const { percentage, exportAllRounds } = useFullExport();
  const showRoundExportSheet = useRoundExportSheet();
  const importFile = useFileImport();

  function formatExportStatus(): string {
    if (percentage !== null) return t("transfer.export.preparing", { percentage });
    if (!lastFullExportAt) return t("transfer.export.neverExported");
    return t("transfer.export.lastExport", { date: formatDate(lastFullExportAt) });
  }

  return (
    <Section title={t("transfer.section")} note={t("transfer.photosNote")}>
      <Card>
        <ListRow
          icon="share-outline"
          title={t("transfer.export.all")}
          subtitle={formatExportStatus()}
          trailing={percentage !== null && <Spinner label={t("common.loading")} />}
          onPress={exportAllRounds}
        />
        <ListRow
          icon="document-outline"
          title={t("transfer.export.one")}
          onPress={showRoundExportSheet}
        />
        <ListRow
          icon="download-outline"
          title={t("transfer.import.chooseFile")}
          onPress={importFile}
        />
      </Card>
    </Section>
  );
}
