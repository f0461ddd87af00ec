import { useTranslation } from "react-i18next";
import { useOpenRound } from "@/contexts/RoundContext";
import { useRoundPlayers } from "@/hooks/useRoundPlayers";
import { findBestGame } from "@/lib/statistics/declarerRecord";
import { BestGameSection } from "./BestGameSection";

export function RoundBestGame() {
  const { t } = useTranslation();
  const round = useOpenRound();
  const { getName } = useRoundPlayers(round);
  const game = findBestGame(round.games);
  if (!game?.declarerId) return null;
  const gameTitle = t("round.gameMenu.title", { gameNumber: round.games.indexOf(game) + 1 });
  return <BestGameSection game={game} subtitle={`${getName(game.declarerId)} · ${gameTitle}`} />;
}
