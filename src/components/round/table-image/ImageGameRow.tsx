import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { Path } from "react-native-svg";
import { SUIT_PATHS } from "@/components/shared/suitPaths";
import { formatScore } from "@/i18n/formatScore";
import { isTrumpGame } from "@/lib/scoring/gameValue";
import type { SheetRow } from "@/lib/scoring/scoreSheet";
import { lightTheme } from "@/theme/themes";
import { DeclarerMark } from "./DeclarerMark";
import { ImageText } from "./ImageText";
import { CELL_PADDING, type ImageLayout, NAME_COLUMN_X } from "./imageLayout";

const ICON_SIZE = 14;
const ICON_X = NAME_COLUMN_X + CELL_PADDING;
const ICON_SCALE = ICON_SIZE / 24;
const RESULT_COLORS = { won: "positive", lost: "negative" } as const;

interface ImageGameRowProps {
  layout: ImageLayout;
  row: SheetRow;
  gameNumber: number;
  /** The middle of the row. */
  y: number;
}

export function ImageGameRow({ layout, row, gameNumber, y }: ImageGameRowProps) {
  const { t } = useTranslation();
  const { game, runningScores } = row;
  return (
    <>
      <ImageText
        x={NAME_COLUMN_X - CELL_PADDING}
        y={y}
        anchor="end"
        size={12}
        color="textSecondary"
      >
        {`${gameNumber}`}
      </ImageText>
      {isTrumpGame(game.type) && (
        <Path
          d={SUIT_PATHS[game.type]}
          transform={`translate(${ICON_X} ${y - ICON_SIZE / 2}) scale(${ICON_SCALE})`}
          fill={lightTheme.colors[game.type]}
        />
      )}
      <ImageText
        x={ICON_X + ICON_SIZE + 5}
        y={y}
        color={game.kind === "passed" ? "textSecondary" : "text"}
      >
        {t(game.durchmarsch ? "skat.notation.durchmarsch" : `skat.types.${game.type}`)}
      </ImageText>
      {layout.gameColumns.map(({ label, kind, formatCell, x, width }) =>
        kind === "won" || kind === "lost" ? (
          <ImageText
            key={label}
            x={x + width - CELL_PADDING}
            y={y}
            anchor="end"
            color={RESULT_COLORS[kind]}
          >
            {formatCell(game)}
          </ImageText>
        ) : (
          <ImageText key={label} x={x + width / 2} y={y} anchor="middle">
            {formatCell(game)}
          </ImageText>
        ),
      )}
      {layout.playerColumns.map(({ id, x, width }, seatIndex) => {
        const score = runningScores[seatIndex] ?? null;
        return (
          <Fragment key={id}>
            {id === game.declarerId && <DeclarerMark x={x + CELL_PADDING} y={y} />}
            {score !== null && (
              <ImageText x={x + width - CELL_PADDING} y={y} anchor="end" weight="semibold">
                {formatScore(score)}
              </ImageText>
            )}
          </Fragment>
        );
      })}
    </>
  );
}
