import { createContext, type ReactNode, useContext, useMemo, useState } from "react";
import { type EntryAction, type EntryForm, reduceEntryForm } from "@/lib/entry/entryForm";
import { type EntryTarget, openEntryForm } from "@/lib/entry/entryTarget";
import { getNextDeal } from "@/lib/round/deals";
import type { Round } from "@/lib/schema/round";
import type { GameInput } from "@/lib/scoring/types";
import { useRoundCommands } from "./RoundContext";
import { useRequiredContext } from "./useRequiredContext";

/** One opening of Game entry. */
export interface EntrySession {
  target: EntryTarget;
  /** The round at the time of opening. The form keeps showing it while its game is written. */
  round: Round;
  initialForm: EntryForm;
}

interface EntryState {
  /** The open session, or else the last or the preloaded one. */
  session: EntrySession;
  form: EntryForm;
  /** The input that is being written. */
  pendingInput: GameInput | null;
  isOpen: boolean;
}

interface EntryCommands {
  /** Fills the hidden form for the next game of `round`, so that opening it renders little. */
  preloadEntry: (round: Round) => void;
  openEntry: (target: EntryTarget) => void;
  changeForm: (action: EntryAction) => void;
  /** This and `closeEntry` do nothing if another session has been opened since. */
  setPendingInput: (session: EntrySession, input: GameInput | null) => void;
  closeEntry: (session: EntrySession) => void;
}

const EntryCommandsContext = createContext<EntryCommands | null>(null);
const EntryStateContext = createContext<EntryState | null>(null);

function createEntryState(round: Round, target: EntryTarget, isOpen: boolean): EntryState {
  const form = openEntryForm(round, target);
  return { session: { target, round, initialForm: form }, form, pendingInput: null, isOpen };
}

function createPreloadedState(round: Round): EntryState | null {
  return getNextDeal(round)
    .map(({ seatIds }) =>
      createEntryState(round, { mode: "record", declarerId: seatIds[0] }, false),
    )
    .unwrapOr(null);
}

interface EntryProviderProps {
  children: ReactNode;
}

export function EntryProvider({ children }: EntryProviderProps) {
  const { getLatestRound } = useRoundCommands();
  const [state, setState] = useState<EntryState | null>(null);
  const commands = useMemo<EntryCommands>(
    () => ({
      preloadEntry: (round) =>
        setState((last) => (last?.isOpen ? last : (createPreloadedState(round) ?? last))),
      openEntry: (target) => setState(createEntryState(getLatestRound(), target, true)),
      changeForm: (action) =>
        setState((last) => last && { ...last, form: reduceEntryForm(last.form, action) }),
      setPendingInput: (session, pendingInput) =>
        setState((last) => (last?.session === session ? { ...last, pendingInput } : last)),
      closeEntry: (session) =>
        setState((last) =>
          last?.session === session ? { ...last, pendingInput: null, isOpen: false } : last,
        ),
    }),
    [getLatestRound],
  );
  return (
    <EntryCommandsContext value={commands}>
      <EntryStateContext value={state}>{children}</EntryStateContext>
    </EntryCommandsContext>
  );
}

export function useEntryCommands(): EntryCommands {
  return useRequiredContext(EntryCommandsContext, "EntryCommandsContext");
}

/** Null until Game entry is first preloaded or opened. */
export function useEntryState(): EntryState | null {
  return useContext(EntryStateContext);
}
