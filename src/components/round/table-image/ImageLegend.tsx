import { useTranslation } from "react-i18next";
import { Rect } from "react-native-svg";
import { lightTheme } from "@/theme/themes";
import { DeclarerMark } from "./DeclarerMark";
import { ImageText } from "./ImageText";
import { type ImageLayout, MARGIN } from "./imageLayout";

const SWATCH_SIZE = 14;
const DEALER_X = MARGIN + 108;

interface ImageLegendProps {
  layout: ImageLayout;
}

export function ImageLegend({ layout: { width, height, bottomY } }: ImageLegendProps) {
  const { t } = useTranslation();
  const y = (bottomY + height) / 2;
  const textProps = { y, size: 12, color: "textSecondary" } as const;
  return (
    <>
      <DeclarerMark x={MARGIN + 4} y={y} />
      <ImageText x={MARGIN + 13} {...textProps}>
        {t("tableImage.declarer")}
      </ImageText>
      <Rect
        x={DEALER_X}
        y={y - SWATCH_SIZE / 2}
        width={SWATCH_SIZE}
        height={SWATCH_SIZE}
        fill={lightTheme.colors.surfaceVariant}
        stroke={lightTheme.colors.border}
      />
      <ImageText x={DEALER_X + SWATCH_SIZE + 6} {...textProps}>
        {t("tableImage.dealer")}
      </ImageText>
      <ImageText x={width - MARGIN} anchor="end" {...textProps}>
        {t("tableImage.credit")}
      </ImageText>
    </>
  );
}
