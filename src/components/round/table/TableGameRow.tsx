import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GameTypeIcon } from "@/components/shared/GameTypeIcon";
import { getScoreColor } from "@/components/shared/getScoreColor";
import { formatScore } from "@/i18n/formatScore";
import { formatGameAbbreviation, getGameNotation } from "@/i18n/gameNotation";
import { getGameOutcome, listSpecialRounds } from "@/lib/round/gameOutcome";
import type { Game } from "@/lib/schema/game";
import { isTrumpGame } from "@/lib/scoring/gameValue";
import type { SheetRow } from "@/lib/scoring/scoreSheet";
import { FadingHighlight, Text, Touchable } from "@/ui";
import { PinnedCell } from "./PinnedCell";
import { rowStyles } from "./rowStyles";
import { SpecialRoundMark } from "./SpecialRoundMark";
import { TableCell } from "./TableCell";
import { useTableLayout } from "./TableContext";

interface TableGameRowProps {
  row: SheetRow;
  /** True for a game that was entered while the table was open. */
  isNew: boolean;
  onPress: (game: Game) => void;
  onLongPress: (game: Game) => void;
}

/** The sheet is rebuilt after each game, so an unchanged row arrives as a new object. */
function arePropsEqual(previous: TableGameRowProps, next: TableGameRowProps): boolean {
  return (
    previous.row.game === next.row.game &&
    previous.row.endsRotation === next.row.endsRotation &&
    previous.row.runningScores.join() === next.row.runningScores.join() &&
    previous.isNew === next.isNew &&
    previous.onPress === next.onPress &&
    previous.onLongPress === next.onLongPress
  );
}

export const TableGameRow = memo(function TableGameRow({
  row,
  isNew,
  onPress,
  onLongPress,
}: TableGameRowProps) {
  const { t } = useTranslation();
  const { metrics, roundPlayers } = useTableLayout();
  const { game, runningScores, endsRotation } = row;
  const notation = getGameNotation(t, game, roundPlayers.getName);

  return (
    <Touchable
      testID="table-row"
      aria-label={notation.text}
      onPress={() => onPress(game)}
      onLongPress={() => onLongPress(game)}
      style={rowStyles.row(metrics.rowHeight, endsRotation)}
    >
      <PinnedCell>
        <TableCell text={`${game.index + 1}`} width={metrics.numberWidth} color="textSecondary" />
      </PinnedCell>
      <View style={rowStyles.gameCell(metrics.gameWidth)}>
        {isTrumpGame(game.type) && <GameTypeIcon type={game.type} size={metrics.fontSize} />}
        <Text
          size={metrics.smallFontSize}
          color={game.kind === "passed" ? "textSecondary" : "text"}
          numberOfLines={2}
          allowFontScaling={false}
          style={rowStyles.gameText(metrics.smallFontSize + 1)}
        >
          {formatGameAbbreviation(t, game)}
        </Text>
        {listSpecialRounds(game).map((kind) => (
          <SpecialRoundMark key={kind} kind={kind} />
        ))}
      </View>
      <TableCell
        text={notation.value}
        width={metrics.valueWidth}
        color={getScoreColor(getGameOutcome(game).signedValue)}
      />
      {roundPlayers.players.map(({ id }, seatIndex) => {
        const score = runningScores[seatIndex] ?? null;
        return (
          <TableCell
            key={id}
            text={score === null ? "" : formatScore(score)}
            width={metrics.playerWidth}
            isBold
            fill={id === game.dealerId ? "surfaceShaded" : "surface"}
          />
        );
      })}
      {isNew && <FadingHighlight />}
    </Touchable>
  );
}, arePropsEqual);
