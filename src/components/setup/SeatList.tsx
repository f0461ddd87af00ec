import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";
import { StyleSheet } from "react-native-unistyles";
import type { RoundPlayer } from "@/lib/players/roundPlayers";
import { Text } from "@/ui";
import { type SeatBadge, SeatRow } from "./SeatRow";

/** Limits the drag gesture to the column of handles, so that the rest of the list scrolls. */
const DRAG_HIT_SLOP = { right: 0, width: 64 };
/** By default the scroll gesture activates at the same distance as the drag, and can cancel it. */
const DRAG_ACTIVATION_DISTANCE = 8;
const CONTAINER_STYLE = { flex: 1 };
const CONTENT_STYLE = { paddingHorizontal: 16, paddingVertical: 12 };

interface SeatListProps {
  players: RoundPlayer[];
  getBadge: (playerId: string) => SeatBadge | undefined;
  canRemove: (playerId: string) => boolean;
  onRemove: (playerId: string) => void;
  onReorder: (seatOrder: string[]) => void;
  /** The row that closes the card of seats. */
  lastRow: ReactNode;
  /** The rest of the screen, which scrolls with the seats. */
  children: ReactNode;
}

export function SeatList(props: SeatListProps) {
  const { players, getBadge, canRemove, onRemove, onReorder, lastRow, children } = props;
  const { t } = useTranslation();

  function movePlayer(fromIndex: number, toIndex: number) {
    const seatOrder = players.map(({ id }) => id);
    seatOrder.splice(toIndex, 0, ...seatOrder.splice(fromIndex, 1));
    if (fromIndex !== toIndex) onReorder(seatOrder);
  }

  return (
    <DraggableFlatList
      data={players}
      keyExtractor={({ id }) => id}
      initialNumToRender={players.length + 1}
      keyboardShouldPersistTaps="handled"
      dragHitSlop={DRAG_HIT_SLOP}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      containerStyle={CONTAINER_STYLE}
      style={CONTAINER_STYLE}
      contentContainerStyle={CONTENT_STYLE}
      onDragEnd={({ from, to }) => movePlayer(from, to)}
      renderItem={({ item, drag, isActive }) => {
        const seatIndex = players.findIndex(({ id }) => id === item.id);
        return (
          <SeatRow
            player={item}
            seatIndex={seatIndex}
            seatCount={players.length}
            badge={getBadge(item.id)}
            isDragged={isActive}
            onDragStart={drag}
            onMove={(offset) => movePlayer(seatIndex, seatIndex + offset)}
            onRemove={canRemove(item.id) ? () => onRemove(item.id) : undefined}
          />
        );
      }}
      ListHeaderComponent={
        <Text
          role="heading"
          size="footnote"
          weight="semibold"
          color="textSecondary"
          style={styles.heading}
        >
          {t("setup.players")}
        </Text>
      }
      ListFooterComponent={
        <>
          <View style={styles.lastRow(players.length === 0)}>{lastRow}</View>
          {children}
        </>
      }
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  heading: { paddingHorizontal: theme.space(1), paddingBottom: theme.space(1.5) },
  lastRow: (isOnlyRow: boolean) => ({
    marginBottom: theme.space(1.5),
    borderWidth: 1,
    borderTopWidth: isOnlyRow ? 1 : 0,
    borderRadius: theme.radius.card,
    borderTopLeftRadius: isOnlyRow ? theme.radius.card : 0,
    borderTopRightRadius: isOnlyRow ? theme.radius.card : 0,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  }),
}));
