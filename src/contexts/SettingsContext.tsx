import { createContext, type ReactNode, useMemo, useState } from "react";
import type { Settings } from "@/lib/schema/settings";
import type { StoreResult } from "@/services/store/types";
import { useServices } from "./ServicesContext";
import { useRequiredContext } from "./useRequiredContext";

interface SavedSettings {
  settings: Settings;
  /** `settings` changes only after the write succeeds. */
  updateSettings: (changes: Partial<Settings>) => StoreResult;
}

const SettingsContext = createContext<SavedSettings | null>(null);

interface SettingsProviderProps {
  initialSettings: Settings;
  children: ReactNode;
}

export function SettingsProvider({ initialSettings, children }: SettingsProviderProps) {
  const { store } = useServices();
  const [settings, setSettings] = useState(initialSettings);
  const value = useMemo<SavedSettings>(
    () => ({
      settings,
      updateSettings: (changes) => store.updateSettings(changes).map(setSettings),
    }),
    [settings, store],
  );
  return <SettingsContext value={value}>{children}</SettingsContext>;
}

export function useSavedSettings(): SavedSettings {
  return useRequiredContext(SettingsContext, "SettingsContext");
}
