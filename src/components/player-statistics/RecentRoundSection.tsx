import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useFormatters } from "@/hooks/useFormatters";
import { formatRoundSubtitle, formatRoundTitle } from "@/i18n/roundText";
import { formatPoints } from "@/i18n/settlementText";
import type { RecentRound } from "@/lib/statistics/playerStatistics";
import { Card, ListRow, Section } from "@/ui";

interface RecentRoundSectionProps {
  rounds: RecentRound[];
}

export function RecentRoundSection({ rounds }: RecentRoundSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();

  function formatSubtitle(round: RecentRound): string {
    const { rank, playerCount, total } = round;
    const result =
      rank === null
        ? [t("skat.results.noGames")]
        : [t("statistics.player.rank", { rank, playerCount }), formatPoints(t, round, total)];
    return `${formatRoundSubtitle(t, formatters, round)}\n${result.join(" · ")}`;
  }

  return (
    <Section title={t("statistics.player.recentRounds")}>
      <Card>
        {rounds.map((round) => (
          <ListRow
            key={round.id}
            isName
            title={formatRoundTitle(formatters, round)}
            subtitle={formatSubtitle(round)}
            onPress={() => navigation.navigate("Round", { roundId: round.id })}
          />
        ))}
      </Card>
    </Section>
  );
}
