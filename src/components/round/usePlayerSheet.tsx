import { PlayerAvatar } from "@/components/shared/PlayerAvatar";
import { useOpenRound } from "@/contexts/RoundContext";
import { useRoundPlayers } from "@/hooks/useRoundPlayers";
import { type SheetOption, useOptionSheet } from "@/ui";

interface PlayerSheet {
  title: string;
  playerIds: string[];
  selectedId: string | null;
  onSelect: (playerId: string) => void;
  /** Listed after the players. */
  otherOptions?: SheetOption[];
}

/** Returns a function that shows a choice between players of the open round. */
export function usePlayerSheet(): (sheet: PlayerSheet) => void {
  const showOptionSheet = useOptionSheet();
  const { getPlayer } = useRoundPlayers(useOpenRound());
  return ({ title, playerIds, selectedId, onSelect, otherOptions = [] }) => {
    const playerOptions = playerIds.map(getPlayer).map((player) => ({
      label: player.name,
      leading: <PlayerAvatar player={player} />,
      isSelected: player.id === selectedId,
      onSelect: () => onSelect(player.id),
    }));
    showOptionSheet({ title, options: [...playerOptions, ...otherOptions] });
  };
}
