import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { GameTypeIcon } from "@/components/shared/GameTypeIcon";
import { useOpenRound } from "@/contexts/RoundContext";
import { countGameTypes } from "@/lib/statistics/roundStatistics";
import { Row, Section, Text } from "@/ui";

export function GameTypeSection() {
  const { t } = useTranslation();
  const { games } = useOpenRound();
  return (
    <Section title={t("statistics.gameTypes")}>
      <View style={styles.grid}>
        {countGameTypes(games).map(({ type, gameCount }) => {
          const name = t(type === "passed" ? "round.passedIn" : `skat.types.${type}`);
          const label = `${name}, ${t("common.gameCount", { count: gameCount })}`;
          return (
            <View key={type} accessible aria-label={label} style={styles.tile}>
              <Row gap={1.5}>
                <GameTypeIcon type={type} size={18} />
                <Text size="headline" weight="semibold" isNumeric>
                  {gameCount}
                </Text>
              </Row>
              <Text size="caption" color="textSecondary">
                {name}
              </Text>
            </View>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: theme.space(2) },
  tile: {
    flexGrow: 1,
    minWidth: "22%",
    alignItems: "center",
    paddingHorizontal: theme.space(1),
    paddingVertical: theme.space(2),
    borderRadius: theme.radius.chip,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
}));
