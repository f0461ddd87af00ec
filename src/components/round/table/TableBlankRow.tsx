import { View } from "react-native";
import { PinnedCell } from "./PinnedCell";
import { rowStyles } from "./rowStyles";
import { TableCell } from "./TableCell";
import { useTableLayout } from "./TableContext";

interface TableBlankRowProps {
  gameNumber: number;
}

/** A ruled line for a game that is yet to be played. */
export function TableBlankRow({ gameNumber }: TableBlankRowProps) {
  const { metrics, roundPlayers } = useTableLayout();
  return (
    <View aria-hidden style={rowStyles.row(metrics.rowHeight, false)}>
      <PinnedCell>
        <TableCell text={`${gameNumber}`} width={metrics.numberWidth} color="textSecondary" />
      </PinnedCell>
      <TableCell text="" width={metrics.gameWidth} />
      <TableCell text="" width={metrics.valueWidth} />
      {roundPlayers.players.map(({ id }) => (
        <TableCell key={id} text="" width={metrics.playerWidth} />
      ))}
    </View>
  );
}
