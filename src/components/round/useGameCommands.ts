import { useTranslation } from "react-i18next";
import { useEntryCommands } from "@/contexts/EntryContext";
import { useOpenRound } from "@/contexts/RoundContext";
import { useGameRemoval } from "@/hooks/round/useGameRemoval";
import { useRoundPlayers } from "@/hooks/useRoundPlayers";
import { useStableCallback } from "@/hooks/useStableCallback";
import { formatGameResult } from "@/i18n/gameNotation";
import { getGameDeal } from "@/lib/round/deals";
import type { Game } from "@/lib/schema/game";
import { useOptionSheet } from "@/ui";
import { usePlayerSheet } from "./usePlayerSheet";

/** The commands behind a row of the table or of the games list. */
export function useGameCommands() {
  const { t } = useTranslation();
  const { openEntry } = useEntryCommands();
  const round = useOpenRound();
  const { getName } = useRoundPlayers(round);
  const showOptionSheet = useOptionSheet();
  const showPlayerSheet = usePlayerSheet();
  const { removeGame } = useGameRemoval();

  const editGame = useStableCallback((game: Game) => openEntry({ mode: "edit", gameId: game.id }));

  function insertGameBefore(game: Game) {
    showPlayerSheet({
      title: t("round.gameMenu.insertDealerTitle"),
      playerIds: getGameDeal(round, game).activePlayerIds,
      selectedId: null,
      onSelect: (dealerId) => openEntry({ mode: "insert", beforeGameId: game.id, dealerId }),
    });
  }

  const showGameMenu = useStableCallback((game: Game) =>
    showOptionSheet({
      title: t("round.gameMenu.title", { gameNumber: game.index + 1 }),
      message: formatGameResult(t, game, getName),
      options: [
        { label: t("round.gameMenu.edit"), icon: "create-outline", onSelect: () => editGame(game) },
        {
          label: t("round.gameMenu.insert"),
          icon: "add-circle-outline",
          onSelect: () => insertGameBefore(game),
        },
        {
          label: t("round.gameMenu.delete"),
          icon: "trash-outline",
          isDestructive: true,
          onSelect: () => removeGame(game),
        },
      ],
    }),
  );

  return { editGame, showGameMenu };
}
