import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { GameTypeIcon } from "@/components/shared/GameTypeIcon";
import { getScoreColor } from "@/components/shared/getScoreColor";
import { PlayerAvatar } from "@/components/shared/PlayerAvatar";
import type { RoundPlayers } from "@/hooks/useRoundPlayers";
import { listGameArithmetic } from "@/i18n/gameArithmetic";
import { getGameNotation } from "@/i18n/gameNotation";
import { getGameOutcome, listSpecialRounds } from "@/lib/round/gameOutcome";
import type { Game } from "@/lib/schema/game";
import { Badge, Text, Touchable } from "@/ui";

interface GameRowProps {
  game: Game;
  roundPlayers: RoundPlayers;
  /** Called for a tap and for a long press. */
  onPress: (game: Game) => void;
}

export const GameRow = memo(function GameRow({ game, roundPlayers, onPress }: GameRowProps) {
  const { t } = useTranslation();
  const { getPlayer, getName } = roundPlayers;
  const notation = getGameNotation(t, game, getName);
  const { playerIds, signedValue } = getGameOutcome(game);
  const specialRounds = listSpecialRounds(game);
  const [playerId] = playerIds;

  return (
    <Touchable
      testID="game-row"
      aria-label={[
        notation.text,
        ...specialRounds.map((kind) => t(`skat.specialRounds.${kind}`)),
      ].join(", ")}
      onPress={() => onPress(game)}
      onLongPress={() => onPress(game)}
      style={styles.row}
    >
      {playerId ? (
        <View>
          <PlayerAvatar player={getPlayer(playerId)} size={40} />
          <View style={styles.typeBadge}>
            <GameTypeIcon type={game.type} size={13} />
          </View>
        </View>
      ) : (
        <View style={styles.passedCircle}>
          <GameTypeIcon type={game.type} size={16} />
        </View>
      )}
      <View style={styles.texts}>
        <Text color={playerId ? "text" : "textSecondary"}>
          <Text color="textSecondary">{notation.number} </Text>
          <Text weight="semibold">{notation.players}</Text>
          {notation.name}{" "}
          <Text weight="semibold" color={getScoreColor(signedValue)} isNumeric>
            {notation.value}
          </Text>
        </Text>
        <Text size="footnote" color="textSecondary">
          {[notation.dealer, ...listGameArithmetic(t, game, getName)].join(" · ")}
        </Text>
      </View>
      {specialRounds.map((kind) => (
        <Badge
          key={kind}
          label={t(kind === "bock" ? "skat.modifiers.bock" : "skat.types.ramsch")}
        />
      ))}
    </Touchable>
  );
});

const styles = StyleSheet.create((theme) => ({
  row: {
    minHeight: 62,
    flexDirection: "row",
    alignItems: "center",
    gap: theme.space(3),
    paddingHorizontal: theme.space(3.5),
    paddingVertical: theme.space(2),
  },
  typeBadge: {
    position: "absolute",
    right: -5,
    bottom: -5,
    width: 19,
    height: 19,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.surface,
  },
  passedCircle: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.surfaceVariant,
  },
  texts: { flex: 1 },
}));
