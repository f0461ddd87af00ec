import { useTranslation } from "react-i18next";
import { MoneyAmount } from "@/components/round/settlement/MoneyAmount";
import { getMoneyDirection } from "@/i18n/settlementText";
import type { MoneyBalance } from "@/lib/statistics/playerStatistics";
import { Card, ListRow, Section } from "@/ui";

interface MoneySectionProps {
  balances: MoneyBalance[];
}

export function MoneySection({ balances }: MoneySectionProps) {
  const { t } = useTranslation();
  return (
    <Section title={t("statistics.player.money")} note={t("statistics.player.moneyNote")}>
      <Card>
        {balances.map(({ currency, amountCents, roundCount }) => (
          <ListRow
            key={currency}
            icon="cash-outline"
            title={t(`statistics.player.balances.${getMoneyDirection(amountCents)}`)}
            subtitle={t("common.roundCount", { count: roundCount })}
            trailing={<MoneyAmount amountCents={amountCents} currency={currency} />}
          />
        ))}
      </Card>
    </Section>
  );
}
