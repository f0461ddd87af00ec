import { useTranslation } from "react-i18next";
import { useOpenRound } from "@/contexts/RoundContext";
import { useRoundPlayers } from "@/hooks/useRoundPlayers";
import { computeStandings, sortByRank } from "@/lib/scoring/standings";
import { computeDeclarerRecord } from "@/lib/statistics/declarerRecord";
import { Card, Section } from "@/ui";
import { DeclarerRow } from "./DeclarerRow";

export function DeclarerSection() {
  const { t } = useTranslation();
  const round = useOpenRound();
  const { getPlayer } = useRoundPlayers(round);
  const rows = sortByRank(computeStandings(round)).map(({ playerId }) => ({
    player: getPlayer(playerId),
    record: computeDeclarerRecord(round.games, playerId),
  }));
  const maxGameCount = Math.max(...rows.map(({ record }) => record.gameCount));
  return (
    <Section title={t("statistics.asDeclarer")}>
      <Card>
        {rows.map((row) => (
          <DeclarerRow key={row.player.id} {...row} maxGameCount={maxGameCount} />
        ))}
      </Card>
    </Section>
  );
}
