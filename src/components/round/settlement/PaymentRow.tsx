import { StyleSheet } from "react-native-unistyles";
import { PlayerAvatar } from "@/components/shared/PlayerAvatar";
import type { RoundPlayer } from "@/lib/players/roundPlayers";
import { Icon, Row, Text } from "@/ui";

interface PaymentRowProps {
  payer: RoundPlayer;
  payee: RoundPlayer;
  amount: string;
  accessibilityLabel: string;
}

/** Long names wrap onto a second line, so that payer and payee both stay readable. */
export function PaymentRow({ payer, payee, amount, accessibilityLabel }: PaymentRowProps) {
  return (
    <Row accessible aria-label={accessibilityLabel} style={styles.row}>
      <Row style={styles.players}>
        <Row style={styles.player}>
          <PlayerAvatar player={payer} size={26} />
          <Text numberOfLines={1} style={styles.name}>
            {payer.name}
          </Text>
        </Row>
        <Row style={styles.player}>
          <Icon name="arrow-forward" size={16} color="textSecondary" />
          <PlayerAvatar player={payee} size={26} />
          <Text numberOfLines={1} style={styles.name}>
            {payee.name}
          </Text>
        </Row>
      </Row>
      <Text weight="semibold" isNumeric maxFontSizeMultiplier={1.2}>
        {amount}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { paddingHorizontal: theme.space(3.5), paddingVertical: theme.space(3) },
  players: { flex: 1, flexWrap: "wrap" },
  player: { maxWidth: "100%" },
  name: { flexShrink: 1 },
}));
