import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { Rect } from "react-native-svg";
import { lightTheme } from "@/theme/themes";
import { ImageText } from "./ImageText";
import { CELL_PADDING, type ImageLayout, NAME_COLUMN_X } from "./imageLayout";

const COLOR_BAR_HEIGHT = 4;

interface ImageHeaderRowProps {
  layout: ImageLayout;
}

export function ImageHeaderRow({ layout }: ImageHeaderRowProps) {
  const { t } = useTranslation();
  const { gameColumns, playerColumns, areNamesRotated, openingY } = layout;
  const rotatedY = openingY - COLOR_BAR_HEIGHT - CELL_PADDING;
  const horizontalY = rotatedY - 5;
  return (
    <>
      <ImageText x={NAME_COLUMN_X - CELL_PADDING} y={horizontalY} anchor="end" weight="semibold">
        {t("skat.sheet.number")}
      </ImageText>
      <ImageText x={NAME_COLUMN_X + CELL_PADDING} y={horizontalY} weight="semibold">
        {t("skat.sheet.game")}
      </ImageText>
      {gameColumns.map(({ label, x, width }) => (
        <ImageText key={label} x={x + width / 2} y={rotatedY} size={12} isRotated>
          {label}
        </ImageText>
      ))}
      {playerColumns.map(({ id, name, colorIndex, x, width }) => (
        <Fragment key={id}>
          <ImageText
            x={x + width / 2}
            y={areNamesRotated ? rotatedY : horizontalY}
            anchor={areNamesRotated ? "start" : "middle"}
            weight="semibold"
            isRotated={areNamesRotated}
          >
            {name}
          </ImageText>
          <Rect
            x={x + 0.5}
            y={openingY - COLOR_BAR_HEIGHT - 0.5}
            width={width - 1}
            height={COLOR_BAR_HEIGHT}
            fill={lightTheme.playerFills[colorIndex]}
          />
        </Fragment>
      ))}
    </>
  );
}
