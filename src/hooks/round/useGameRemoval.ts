import { useTranslation } from "react-i18next";
import { useOpenRound } from "@/contexts/RoundContext";
import { useRoundPlayers } from "@/hooks/useRoundPlayers";
import { formatGameResult } from "@/i18n/gameNotation";
import { deleteGame, undoLastGame } from "@/lib/round/gameActions";
import type { RoundAction } from "@/lib/round/types";
import type { Game } from "@/lib/schema/game";
import { useRoundAction } from "./useRoundAction";

/** Removes games, with a toast that names the game and offers to restore it. */
export function useGameRemoval() {
  const { t } = useTranslation();
  const round = useOpenRound();
  const { getName } = useRoundPlayers(round);
  const runAction = useRoundAction();

  function runRemoval(game: Game, action: RoundAction) {
    const result = formatGameResult(t, game, getName);
    return runAction(action, {
      message: t("round.removedGame", { gameNumber: game.index + 1, result }),
      buttonLabel: t("round.restore"),
      isPersistent: true,
    });
  }

  const lastGame = round.games.at(-1);
  return {
    removeGame: (game: Game) => runRemoval(game, (latest) => deleteGame(latest, game.id)),
    /** Undefined while the round has no games. */
    removeLastGame: lastGame && (() => runRemoval(lastGame, undoLastGame)),
  };
}
