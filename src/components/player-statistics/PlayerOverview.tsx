import { StoreErrorState } from "@/components/storage/StoreErrorState";
import { usePlayerStatistics } from "@/hooks/players/usePlayerStatistics";
import type { Player } from "@/lib/schema/player";
import { LoadingState, ScrollBody } from "@/ui";
import { PlayerHeading } from "./PlayerHeading";
import { PlayerResults } from "./PlayerResults";
import { ReadingProgress } from "./ReadingProgress";

interface PlayerOverviewProps {
  player: Player;
}

export function PlayerOverview({ player }: PlayerOverviewProps) {
  const { state, reload } = usePlayerStatistics(player.id);
  if (state.status === "failed") return <StoreErrorState error={state.error} onRetry={reload} />;
  return (
    <ScrollBody>
      <PlayerHeading player={player} />
      {state.status === "listing" && <LoadingState />}
      {state.status === "reading" && <ReadingProgress {...state} />}
      {state.status === "ready" && <PlayerResults name={player.name} {...state} />}
    </ScrollBody>
  );
}
