import { ResultAsync } from "neverthrow";
import { type ReactNode, useCallback, useEffect } from "react";
import { PlayersProvider } from "@/contexts/PlayersContext";
import { useServices } from "@/contexts/ServicesContext";
import { SettingsProvider } from "@/contexts/SettingsContext";
import { useStoreQuery } from "@/hooks/useStoreQuery";
import { LoadingState } from "@/ui";
import { HeaderlessScreen } from "./HeaderlessScreen";
import { StoreErrorState } from "./StoreErrorState";

interface SavedDataGateProps {
  children: ReactNode;
}

/** Renders `children` once the settings and the players are read. */
export function SavedDataGate({ children }: SavedDataGateProps) {
  const { store, appearance } = useServices();
  const { result, reload } = useStoreQuery(
    useCallback(() => ResultAsync.combine([store.getSettings(), store.getPlayers()]), [store]),
  );

  useEffect(() => {
    if (result) appearance.hideSplashScreen();
  }, [result, appearance]);

  if (!result || result.isErr()) {
    return (
      <HeaderlessScreen>
        {result ? <StoreErrorState error={result.error} onRetry={reload} /> : <LoadingState />}
      </HeaderlessScreen>
    );
  }

  const [settings, players] = result.value;
  return (
    <SettingsProvider initialSettings={settings}>
      <PlayersProvider initialPlayers={players}>{children}</PlayersProvider>
    </SettingsProvider>
  );
}
