import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { WonLostBar } from "@/components/round/statistics/WonLostBar";
import { getWinPercentage } from "@/lib/statistics/declarerRecord";
import type { PlayerStatistics } from "@/lib/statistics/playerStatistics";
import { Card, Row, Text } from "@/ui";

interface KeyFiguresProps {
  statistics: PlayerStatistics;
}

export function KeyFigures({ statistics }: KeyFiguresProps) {
  const { t } = useTranslation();
  const { roundCount, gameCount, wonCount } = statistics;
  const percentage = getWinPercentage(statistics);
  const winRate =
    percentage === null
      ? t("statistics.player.noWinRate")
      : t("statistics.player.percentage", { percentage });
  const figures = [
    { label: t("statistics.player.rounds", { count: roundCount }), value: roundCount },
    { label: t("statistics.player.declarerGames", { count: gameCount }), value: gameCount },
    { label: t("statistics.player.winRate"), value: winRate },
  ];
  return (
    <Card>
      <Row gap={1} style={styles.figures}>
        {figures.map(({ label, value }) => (
          <View key={label} accessible aria-label={`${label}, ${value}`} style={styles.figure}>
            <Text size="display" weight="bold" isNumeric maxFontSizeMultiplier={1.2}>
              {value}
            </Text>
            <Text size="footnote" color="textSecondary" align="center" maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </View>
        ))}
      </Row>
      {gameCount > 0 && (
        <View style={styles.record}>
          <WonLostBar record={statistics} maxGameCount={gameCount} />
          <Text size="footnote" color="textSecondary" align="center" isNumeric>
            {t("round.wonLost", { wonCount, lostCount: gameCount - wonCount })}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  figures: {
    alignItems: "flex-start",
    paddingHorizontal: theme.space(2),
    paddingVertical: theme.space(3.5),
  },
  figure: { flex: 1, alignItems: "center" },
  record: { gap: theme.space(2), padding: theme.space(3.5) },
}));
