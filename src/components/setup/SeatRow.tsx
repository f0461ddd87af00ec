import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { PlayerAvatar } from "@/components/shared/PlayerAvatar";
import type { RoundPlayer } from "@/lib/players/roundPlayers";
import {
  Badge,
  Divider,
  Icon,
  IconButton,
  Row,
  type SheetOption,
  Text,
  Touchable,
  useOptionSheet,
} from "@/ui";

export interface SeatBadge {
  label: string;
  isMuted?: boolean;
}

interface SeatRowProps {
  player: RoundPlayer;
  seatIndex: number;
  seatCount: number;
  badge: SeatBadge | undefined;
  isDragged: boolean;
  onDragStart: () => void;
  onMove: (offset: -1 | 1) => void;
  onRemove: (() => void) | undefined;
}

/** A tap on the name offers the moves that dragging makes. */
export function SeatRow(props: SeatRowProps) {
  const { player, seatIndex, seatCount, badge, isDragged, onDragStart, onMove, onRemove } = props;
  const { t } = useTranslation();
  const showOptionSheet = useOptionSheet();
  const { name } = player;
  const label = t("setup.seatLabel", { name, seatNumber: seatIndex + 1 });

  function showMoves() {
    const options: SheetOption[] = [];
    if (seatIndex > 0)
      options.push({ label: t("setup.moveUp"), icon: "arrow-up", onSelect: () => onMove(-1) });
    if (seatIndex < seatCount - 1) {
      options.push({ label: t("setup.moveDown"), icon: "arrow-down", onSelect: () => onMove(1) });
    }
    showOptionSheet({ title: label, options });
  }

  return (
    <View
      style={[styles.segment, seatIndex === 0 && styles.firstSegment, isDragged && styles.dragged]}
    >
      <Row gap={0}>
        <Touchable
          testID="seat"
          aria-label={badge ? `${label}, ${badge.label}` : label}
          disabled={seatCount < 2}
          onPress={showMoves}
          style={styles.player}
        >
          <PlayerAvatar player={player} />
          <Text weight="semibold" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          {badge && <Badge {...badge} />}
        </Touchable>
        {onRemove && (
          <IconButton
            icon="close-circle-outline"
            size={22}
            color="textSecondary"
            label={t("setup.unseatPlayer", { name })}
            onPress={onRemove}
          />
        )}
        <Pressable
          testID={`drag-${name}`}
          aria-hidden
          focusable={false}
          onPressIn={onDragStart}
          style={styles.handle}
        >
          <Icon name="reorder-three-outline" size={26} color="textSecondary" />
        </Pressable>
      </Row>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  segment: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: theme.radius.card,
    borderTopRightRadius: theme.radius.card,
  },
  dragged: { backgroundColor: theme.colors.surfaceVariant },
  player: {
    flex: 1,
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: theme.space(3),
    paddingLeft: theme.space(3.5),
  },
  name: { flex: 1 },
  handle: { width: 48, height: 48, justifyContent: "center", paddingLeft: theme.space(2) },
}));
