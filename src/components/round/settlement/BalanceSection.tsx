import { useTranslation } from "react-i18next";
import { useOpenRound } from "@/contexts/RoundContext";
import type { RoundSettlement } from "@/hooks/round/useRoundSettlement";
import { useFormatters } from "@/hooks/useFormatters";
import { useRoundPlayers } from "@/hooks/useRoundPlayers";
import { Card, Section } from "@/ui";
import { BalanceRow } from "./BalanceRow";

export function BalanceSection({ settlement }: Pick<RoundSettlement, "settlement">) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  const round = useOpenRound();
  const { getPlayer } = useRoundPlayers(round);
  const average = formatDecimal(settlement.averageTotal);
  return (
    <Section title={t(`settlement.headings.${round.settlementMode}`, { average })}>
      <Card>
        {settlement.entries.map((entry) => (
          <BalanceRow key={entry.playerId} player={getPlayer(entry.playerId)} entry={entry} />
        ))}
      </Card>
    </Section>
  );
}
