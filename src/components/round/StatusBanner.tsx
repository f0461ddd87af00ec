import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { GameTypeIcon } from "@/components/shared/GameTypeIcon";
import { useOpenRound } from "@/contexts/RoundContext";
import { useRoundPlayers } from "@/hooks/useRoundPlayers";
import { formatGameResult } from "@/i18n/gameNotation";
import { shortenName } from "@/i18n/roundText";
import { Text } from "@/ui";
import { BannerLine } from "./BannerLine";
import { NextDealLine } from "./NextDealLine";
import { QueueLine } from "./QueueLine";

export const StatusBanner = memo(function StatusBanner() {
  const { t } = useTranslation();
  const round = useOpenRound();
  const { getName } = useRoundPlayers(round);
  const lastGame = round.games.at(-1);

  return (
    <View style={styles.background}>
      <View testID="status-banner" style={styles.banner}>
        <BannerLine label={t("round.banner.last")}>
          {lastGame && <GameTypeIcon type={lastGame.type} size={17} color="accent" />}
          <Text
            size="headline"
            weight="semibold"
            color={lastGame ? "onRound" : "onRoundSecondary"}
            numberOfLines={2}
            maxFontSizeMultiplier={1.2}
            style={styles.result}
          >
            {lastGame
              ? formatGameResult(t, lastGame, (id) => shortenName(getName(id)))
              : t("skat.results.noGames")}
          </Text>
        </BannerLine>
        <NextDealLine round={round} getName={getName} />
        {round.status === "open" && round.queue.length > 0 && <QueueLine queue={round.queue} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  background: {
    paddingHorizontal: theme.space(4),
    paddingBottom: theme.space(3),
    backgroundColor: theme.colors.roundBackground,
  },
  banner: {
    gap: theme.space(1.5),
    paddingHorizontal: theme.space(3.5),
    paddingVertical: theme.space(2.5),
    borderRadius: theme.radius.button,
    backgroundColor: theme.colors.roundSurface,
  },
  result: { flex: 1 },
}));
