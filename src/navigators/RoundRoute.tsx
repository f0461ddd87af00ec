import { okAsync } from "neverthrow";
import { useState } from "react";
import { StatusBar } from "react-native";
import { RoundExitGuard } from "@/components/round/RoundExitGuard";
import { RoundPlaceholder } from "@/components/round/RoundPlaceholder";
import { CrashBoundary } from "@/components/storage/CrashBoundary";
import { EntryProvider } from "@/contexts/EntryContext";
import { RoundProvider } from "@/contexts/RoundContext";
import { useServices } from "@/contexts/ServicesContext";
import { useKeepAwake } from "@/hooks/round/useKeepAwake";
import { useStoreQuery } from "@/hooks/useStoreQuery";
import { GameEntryOverlay } from "./GameEntryOverlay";
import type { RootScreenProps } from "./paramLists";
import { RoundNavigator } from "./RoundNavigator";

/** Loads a round and provides it to the round's screens. */
export function RoundRoute({ route: { params } }: RootScreenProps<"Round">) {
  const { store } = useServices();
  // Only the initial params count: the provider owns the round from then on.
  const [readRound] = useState(
    () => () =>
      "roundId" in params ? store.loadRound(params.roundId) : okAsync(params.unsavedRound),
  );
  const { result, reload } = useStoreQuery(readRound);
  useKeepAwake();

  if (!result || result.isErr()) return <RoundPlaceholder error={result?.error} onRetry={reload} />;

  // The boundary is inside the provider, so a restart keeps unsaved games.
  return (
    <RoundProvider initialRound={result.value} isInitiallySaved={"roundId" in params}>
      <StatusBar barStyle="light-content" />
      <EntryProvider>
        <RoundExitGuard />
        <CrashBoundary>
          <GameEntryOverlay>
            <RoundNavigator />
          </GameEntryOverlay>
        </CrashBoundary>
      </EntryProvider>
    </RoundProvider>
  );
}
