import { useRef } from "react";
import { type EntrySession, useEntryCommands } from "@/contexts/EntryContext";
import type { Deal, GameInput } from "@/lib/scoring/types";
import { useGameSubmission } from "./useGameSubmission";

/** Returns a function that writes the game of `session` once, and then closes Game entry. */
export function useEntrySubmission(session: EntrySession, deal: Deal) {
  const { setPendingInput, closeEntry } = useEntryCommands();
  const submitGame = useGameSubmission();
  // The second tap of a double tap can arrive before React renders the pending state.
  const submittedSession = useRef<EntrySession | null>(null);

  return async (input: GameInput) => {
    if (submittedSession.current === session) return;
    submittedSession.current = session;
    setPendingInput(session, input);
    if (await submitGame(session.target, input, deal)) return closeEntry(session);
    submittedSession.current = null;
    setPendingInput(session, null);
  };
}
