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
      <View style={styles.player}>
        <Text size="headline" weight="semibold" numberOfLines={1}>
          {player.name}
        </Text>
        <Text size="footnote" color="textSecondary" isNumeric>
          {`${points} · ${difference}`}
        </Text>
      </View>
      <View style={styles.amount}>
        <MoneyAmount amountCents={entry.amountCents} currency={round.currency} />
        <Text size="footnote" color="textSecondary">
          {direction}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexWrap: "wrap",
    rowGap: theme.space(1),
    paddingHorizontal: theme.space(3.5),
    paddingVertical: theme.space(3),
  },
  player: { flexGrow: 1, flexBasis: theme.space(26), minWidth: 0, gap: 1 },
  amount: { marginLeft: "auto", alignItems: "flex-end" },
}));
