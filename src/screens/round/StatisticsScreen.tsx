import { useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { RoundFrame } from "@/components/round/RoundFrame";
import { DeclarerSection } from "@/components/round/statistics/DeclarerSection";
import { GameTypeSection } from "@/components/round/statistics/GameTypeSection";
import { RoundBestGame } from "@/components/round/statistics/RoundBestGame";
import { TotalsChart } from "@/components/round/statistics/TotalsChart";
import { useOpenRound } from "@/contexts/RoundContext";
import { useFormatters } from "@/hooks/useFormatters";
import { formatRoundTitle } from "@/i18n/roundText";
import type { RoundScreenProps } from "@/navigators/paramLists";
import { EmptyState, HeaderTitle, ScrollBody } from "@/ui";

export function StatisticsScreen({ navigation }: RoundScreenProps<"Statistics">) {
  const { t } = useTranslation();
  const round = useOpenRound();
  const roundTitle = formatRoundTitle(useFormatters(), round);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerTitle: () => <HeaderTitle title={t("statistics.title")} subtitle={roundTitle} />,
    });
  }, [navigation, t, roundTitle]);

  return (
    <RoundFrame>
      {round.games.length === 0 ? (
        <EmptyState
          icon="stats-chart"
          title={t("skat.results.noGames")}
          message={t("statistics.emptyMessage")}
        />
      ) : (
        <ScrollBody>
          <TotalsChart />
          <DeclarerSection />
          <RoundBestGame />
          <GameTypeSection />
        </ScrollBody>
      )}
    </RoundFrame>
  );
}
