import { useFormatters } from "@/hooks/useFormatters";
import { getMoneyDirection } from "@/i18n/settlementText";
import { Text } from "@/ui";

const DIRECTION_COLORS = { receives: "positive", owes: "negative", even: "textSecondary" } as const;

interface MoneyAmountProps {
  amountCents: number;
  currency: string;
}

/** A signed amount in the colour of a gain or a loss. */
export function MoneyAmount({ amountCents, currency }: MoneyAmountProps) {
  const { formatMoney } = useFormatters();
  const color = DIRECTION_COLORS[getMoneyDirection(amountCents)];
  return (
    <Text
      testID="money-amount"
      size="title"
      weight="bold"
      color={color}
      isNumeric
      maxFontSizeMultiplier={1.2}
    >
      {formatMoney(amountCents, currency, { isSigned: true })}
    </Text>
  );
}
