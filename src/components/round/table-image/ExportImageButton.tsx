import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useOpenRound } from "@/contexts/RoundContext";
import { formatGameRange, formatPageNumber } from "@/i18n/tableImageText";
import { buildScoreSheet } from "@/lib/scoring/scoreSheet";
import { GAMES_PER_PAGE, splitIntoPages } from "@/lib/table-image/sheetPages";
import { Button, type SheetOption, useOptionSheet } from "@/ui";
import { type ImageRequest, TableImageExport } from "./TableImageExport";

export function ExportImageButton() {
  const { t } = useTranslation();
  const round = useOpenRound();
  const showOptionSheet = useOptionSheet();
  const [request, setRequest] = useState<ImageRequest | null>(null);

  function startExport() {
    const sheet = buildScoreSheet(round);
    const options = splitIntoPages(sheet).map<SheetOption>((page) => ({
      label: formatPageNumber(t, page),
      description: formatGameRange(t, page),
      icon: "image-outline",
      onSelect: () => setRequest({ round, sheet, page }),
    }));
    if (options.length === 1) return options[0]?.onSelect();
    showOptionSheet({
      title: t("tableImage.choosePage"),
      message: t("tableImage.choosePageMessage", { gameCount: GAMES_PER_PAGE }),
      options,
    });
  }

  return (
    <>
      <Button
        label={t("round.exportImage")}
        icon="share-outline"
        variant="accent"
        isPending={request !== null}
        onPress={startExport}
      />
      {request && <TableImageExport request={request} onSettled={() => setRequest(null)} />}
    </>
  );
}
