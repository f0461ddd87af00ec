import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { getResultIcon } from "@/components/shared/getResultIcon";
import { PlayerAvatar } from "@/components/shared/PlayerAvatar";
import { useFormatters } from "@/hooks/useFormatters";
import { useRoundPlayers } from "@/hooks/useRoundPlayers";
import {
  formatRoundDetails,
  formatRoundResult,
  formatRoundTitle,
  shortenName,
} from "@/i18n/roundText";
import type { RoundSummary } from "@/lib/schema/roundSummary";
import { Badge, Icon, IconButton, Row, Text, Touchable } from "@/ui";

const MAX_AVATAR_COUNT = 4;

interface RoundCardProps {
  summary: RoundSummary;
  onOpen: (summary: RoundSummary) => void;
  onDelete: (summary: RoundSummary) => void;
}

export const RoundCard = memo(function RoundCard({ summary, onOpen, onDelete }: RoundCardProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { players, getName } = useRoundPlayers(summary);
  const title = formatRoundTitle(formatters, summary);
  const status = t(`roundList.status.${summary.status}`);
  const names = players.map(({ name }) => name).join(", ");
  const result = formatRoundResult(t, summary, (id) => shortenName(getName(id)));
  const details = formatRoundDetails(t, formatters, summary);

  return (
    <View>
      <Touchable
        testID="round-card"
        aria-label={[title, status, names, details, result].join(", ")}
        onPress={() => onOpen(summary)}
        onLongPress={() => onDelete(summary)}
        style={styles.card}
      >
        <Row>
          <Text size="headline" weight="semibold" numberOfLines={1} style={styles.fill}>
            {title}
          </Text>
          <Badge label={status} isMuted={summary.status === "finished"} />
        </Row>
        <Row gap={0}>
          {players.slice(0, MAX_AVATAR_COUNT).map((player) => (
            <View key={player.id} style={styles.avatar}>
              <PlayerAvatar player={player} size={32} ringColor="surface" />
            </View>
          ))}
          <Text numberOfLines={1} style={styles.names}>
            {names}
          </Text>
        </Row>
        <Text size="footnote" color="textSecondary">
          {details}
        </Text>
        <Row style={styles.result}>
          <Icon name={getResultIcon(summary)} size={16} color="grand" />
          <Text size="footnote" weight="semibold" numberOfLines={2} style={styles.fill}>
            {result}
          </Text>
        </Row>
      </Touchable>
      <IconButton
        icon="trash-outline"
        size={18}
        color="textSecondary"
        label={t("roundList.deleteRound", { title })}
        onPress={() => onDelete(summary)}
        style={styles.deleteButton}
      />
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  card: {
    gap: theme.space(2),
    paddingTop: theme.space(3.5),
    paddingHorizontal: theme.space(4),
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  fill: { flex: 1 },
  avatar: { marginLeft: -2, marginRight: -5 },
  names: { flex: 1, marginLeft: theme.space(3) },
  result: {
    minHeight: theme.minTouchSize,
    paddingVertical: theme.space(1.5),
    paddingRight: theme.space(8),
    borderTopWidth: 1,
    borderColor: theme.colors.border,
  },
  deleteButton: { position: "absolute", right: theme.space(1), bottom: 1 },
}));
