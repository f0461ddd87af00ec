import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { getResultIcon } from "@/components/shared/getResultIcon";
import { useOpenRound } from "@/contexts/RoundContext";
import { useRoundPlayers } from "@/hooks/useRoundPlayers";
import { formatRoundResult } from "@/i18n/roundText";
import { summarizeRound } from "@/lib/round/summarizeRound";
import { computeStandings, sortByRank } from "@/lib/scoring/standings";
import { Card, Icon, Row, Text } from "@/ui";
import { RankingRow } from "./RankingRow";

export function FinalRanking() {
  const { t } = useTranslation();
  const round = useOpenRound();
  const { getPlayer, getName } = useRoundPlayers(round);
  const summary = summarizeRound(round);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Row gap={3.5} style={styles.result}>
        <Icon name={getResultIcon(summary)} size={40} color="onAccent" />
        <View style={styles.resultTexts}>
          <Text size="footnote" weight="semibold" color="onAccent">
            {t("round.finalRanking")}
          </Text>
          <Text
            role="heading"
            size="display"
            weight="serif"
            color="onAccent"
            maxFontSizeMultiplier={1.2}
          >
            {formatRoundResult(t, summary, getName)}
          </Text>
        </View>
      </Row>
      <Card>
        {sortByRank(computeStandings(round)).map((standing) => (
          <RankingRow
            key={standing.playerId}
            standing={standing}
            player={getPlayer(standing.playerId)}
          />
        ))}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: { gap: theme.space(2) },
  result: {
    padding: theme.space(4),
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.accent,
  },
  resultTexts: { flex: 1 },
}));
