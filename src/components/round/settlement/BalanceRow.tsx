import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { PlayerAvatar } from "@/components/shared/PlayerAvatar";
import { useOpenRound } from "@/contexts/RoundContext";
import { useFormatters } from "@/hooks/useFormatters";
import { formatPoints, getMoneyDirection } from "@/i18n/settlementText";
import type { RoundPlayer } from "@/lib/players/roundPlayers";
import type { SettlementEntry } from "@/lib/scoring/settlement";
import { Row, Text } from "@/ui";
import { MoneyAmount } from "./MoneyAmount";

interface BalanceRowProps {
  player: RoundPlayer;
  entry: SettlementEntry;
}

export function BalanceRow({ player, entry }: BalanceRowProps) {
  const { t } = useTranslation();
  const { formatDecimal, formatMoney } = useFormatters();
  const round = useOpenRound();
  const points = formatPoints(t, round, entry.total);
  const difference = formatDecimal(entry.pointDifference, { isSigned: true });
  const direction = t(`settlement.directions.${getMoneyDirection(entry.amountCents)}`);
  const amount = formatMoney(Math.abs(entry.amountCents), round.currency);

  return (
    <Row
      accessible
      aria-label={`${player.name}, ${points}, ${difference}, ${direction} ${amount}`}
      gap={3}
      style={styles.row}
    >
      <PlayerAvatar player={player} size={40} />
      <View style={styles.lines}>
        <Row style={styles.headline}>
          <Text size="headline" weight="semibold" numberOfLines={1} style={styles.name}>
            {player.name}
          </Text>
          <MoneyAmount amountCents={entry.amountCents} currency={round.currency} />
        </Row>
        <Row style={styles.details}>
          <Text size="footnote" color="textSecondary" isNumeric style={styles.points}>
            {`${points} ·\u00A0${difference}`}
          </Text>
          <Text size="footnote" color="textSecondary">
            {direction}
          </Text>
        </Row>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { paddingHorizontal: theme.space(3.5), paddingVertical: theme.space(3) },
  lines: { flex: 1 },
  // A very large amount moves below the name.
  headline: { flexWrap: "wrap", justifyContent: "flex-end", rowGap: 0 },
  name: { flexGrow: 1, flexBasis: theme.space(20), minWidth: 0 },
  details: { alignItems: "flex-start" },
  points: { flex: 1 },
}));
