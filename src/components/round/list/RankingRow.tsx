import { useTranslation } from "react-i18next";
import { PlayerAvatar } from "@/components/shared/PlayerAvatar";
import { formatScore } from "@/i18n/formatScore";
import type { RoundPlayer } from "@/lib/players/roundPlayers";
import type { Standing } from "@/lib/scoring/standings";
import { ListRow, Text } from "@/ui";

interface RankingRowProps {
  standing: Standing;
  player: RoundPlayer;
}

export function RankingRow({ standing, player }: RankingRowProps) {
  const { t } = useTranslation();
  const { rank, total, wonCount, lostCount } = standing;
  return (
    <ListRow
      isName
      title={player.name}
      subtitle={t("round.wonLost", { wonCount, lostCount })}
      leading={
        <>
          <Text
            aria-label={t("round.rankLabel", { rank })}
            size="headline"
            weight="semibold"
            color="textSecondary"
            isNumeric
            allowFontScaling={false}
          >
            {rank}
          </Text>
          <PlayerAvatar player={player} size={40} />
        </>
      }
      trailing={
        <Text
          testID={`total-${player.name}`}
          size="display"
          weight="bold"
          isNumeric
          allowFontScaling={false}
        >
          {formatScore(total)}
        </Text>
      }
    />
  );
}
