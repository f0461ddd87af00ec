import { err, ok, type Result } from "neverthrow";
import { createContext, type ReactNode, useCallback, useMemo, useRef, useState } from "react";
import { exceedsRoundSizeLimit } from "@/lib/round/roundSize";
import type { RoundAction, RoundError } from "@/lib/round/types";
import type { Round } from "@/lib/schema/round";
import { useServices } from "./ServicesContext";
import { useRequiredContext } from "./useRequiredContext";

export interface RoundChange {
  previous: Round;
  current: Round;
  /** The change stays in memory if its write fails. */
  hasWriteFailed: boolean;
}

interface RoundCommands {
  /** Applies `action` to the latest round. With auto-save on, it resolves after the write. */
  applyAction: (action: RoundAction) => Promise<Result<RoundChange, RoundError>>;
  /** Writes the latest round, and resolves to false if the write fails. */
  saveRound: () => Promise<boolean>;
  /** For code that resumes after a write, by when another action can have changed the round. */
  getLatestRound: () => Round;
}

interface SaveStatus {
  /** Null until the round is first written. */
  savedRound: Round | null;
  isDirty: boolean;
  isSaving: boolean;
}

export const RoundContext = createContext<Round | null>(null);
const RoundCommandsContext = createContext<RoundCommands | null>(null);
const SaveStatusContext = createContext<SaveStatus | null>(null);

interface RoundProviderProps {
  initialRound: Round;
  isInitiallySaved: boolean;
  children: ReactNode;
}

/** Owns the open round. Everything else that the screens show is derived from it. */
export function RoundProvider({ initialRound, isInitiallySaved, children }: RoundProviderProps) {
  const { store } = useServices();
  const [round, setRound] = useState(initialRound);
  const [savedRound, setSavedRound] = useState(isInitiallySaved ? initialRound : null);
  const [pendingWriteCount, setPendingWriteCount] = useState(0);
  // Two actions can arrive before React renders, so the second one must not read `round`.
  const latestRound = useRef(initialRound);

  const saveRound = useCallback(async () => {
    const snapshot = latestRound.current;
    setPendingWriteCount((count) => count + 1);
    const result = await store.saveRound(snapshot);
    if (result.isOk()) setSavedRound(snapshot);
    setPendingWriteCount((count) => count - 1);
    return result.isOk();
  }, [store]);

  const applyAction = useCallback<RoundCommands["applyAction"]>(
    async (action) => {
      const previous = latestRound.current;
      const result = action(previous);
      if (result.isErr()) return err(result.error);
      const current = result.value;
      if (current.games !== previous.games && exceedsRoundSizeLimit(current)) {
        return err({ code: "roundTooLarge", gameCount: previous.games.length });
      }
      latestRound.current = current;
      setRound(current);
      const hasWriteFailed = current.autoSave && !(await saveRound());
      return ok({ previous, current, hasWriteFailed });
    },
    [saveRound],
  );

  const commands = useMemo(
    () => ({ applyAction, saveRound, getLatestRound: () => latestRound.current }),
    [applyAction, saveRound],
  );
  const isDirty = round !== savedRound;
  const isSaving = pendingWriteCount > 0;
  const saveStatus = useMemo(
    () => ({ savedRound, isDirty, isSaving }),
    [savedRound, isDirty, isSaving],
  );

  return (
    <RoundCommandsContext value={commands}>
      <SaveStatusContext value={saveStatus}>
        <RoundContext value={round}>{children}</RoundContext>
      </SaveStatusContext>
    </RoundCommandsContext>
  );
}

export function useOpenRound(): Round {
  return useRequiredContext(RoundContext, "RoundContext");
}

export function useRoundCommands(): RoundCommands {
  return useRequiredContext(RoundCommandsContext, "RoundCommandsContext");
}

export function useSaveStatus(): SaveStatus {
  return useRequiredContext(SaveStatusContext, "SaveStatusContext");
}
