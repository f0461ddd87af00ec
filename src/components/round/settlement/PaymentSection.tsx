import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useOpenRound } from "@/contexts/RoundContext";
import type { RoundSettlement } from "@/hooks/round/useRoundSettlement";
import { useFormatters } from "@/hooks/useFormatters";
import { useRoundPlayers } from "@/hooks/useRoundPlayers";
import { formatNoPayments, formatPayment } from "@/i18n/settlementText";
import { Card, ListRow, Section } from "@/ui";
import { PaymentRow } from "./PaymentRow";

export function PaymentSection({ settlement: { payments }, textContext }: RoundSettlement) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const round = useOpenRound();
  const { getPlayer } = useRoundPlayers(round);
  return (
    <Section title={t("settlement.payments")}>
      <Card>
        {payments.map((payment) => (
          <PaymentRow
            key={`${payment.payerId} ${payment.payeeId}`}
            payer={getPlayer(payment.payerId)}
            payee={getPlayer(payment.payeeId)}
            amount={formatMoney(payment.amountCents, round.currency)}
            accessibilityLabel={formatPayment(textContext, payment)}
          />
        ))}
        {payments.length === 0 && (
          <ListRow icon="checkmark-circle-outline" title={formatNoPayments(t, round)} />
        )}
        {round.rateCents === 0 && (
          <ListRow
            icon="cash-outline"
            title={t("settlement.setRate")}
            onPress={() => navigation.navigate("RoundDetails")}
          />
        )}
      </Card>
    </Section>
  );
}
