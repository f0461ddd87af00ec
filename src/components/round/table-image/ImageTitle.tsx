import { useTranslation } from "react-i18next";
import { Rect } from "react-native-svg";
import { useFormatters } from "@/hooks/useFormatters";
import { formatMethod, formatRoundTitle } from "@/i18n/roundText";
import { formatPageNumber } from "@/i18n/tableImageText";
import type { Round } from "@/lib/schema/round";
import { estimateTextWidth } from "@/lib/table-image/estimateTextWidth";
import type { SheetPage } from "@/lib/table-image/sheetPages";
import { lightTheme } from "@/theme/themes";
import { ImageText } from "./ImageText";
import { MARGIN, TITLE_BAND_HEIGHT } from "./imageLayout";

const TITLE_SIZE = 30;

interface ImageTitleProps {
  round: Round;
  page: SheetPage;
  width: number;
}

export function ImageTitle({ round, page, width }: ImageTitleProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const title = formatRoundTitle(formatters, round);
  const titleScale = Math.min(1, (width - 2 * MARGIN) / estimateTextWidth(title, TITLE_SIZE));
  const details = [
    round.title && formatters.formatDate(round.createdAt),
    formatMethod(t, round),
    t("common.gameCount", { count: round.games.length }),
    page.pageCount > 1 && formatPageNumber(t, page),
  ];
  return (
    <>
      <Rect width={width} height={TITLE_BAND_HEIGHT} fill={lightTheme.colors.roundBackground} />
      <ImageText x={MARGIN} y={35} size={TITLE_SIZE * titleScale} weight="serif" color="onRound">
        {title}
      </ImageText>
      <ImageText x={MARGIN} y={68} size={15} color="onRoundSecondary">
        {details.filter(Boolean).join(" · ")}
      </ImageText>
    </>
  );
}
