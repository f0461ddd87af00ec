import { useRef, useState } from "react";
import { type EntrySession, useEntryCommands } from "@/contexts/EntryContext";
import type { Deal, GameInput } from "@/lib/scoring/types";
import { useGameSubmission } from "./useGameSubmission";

/** Writes the game of `session` once, and then closes Game entry. */
export function useEntrySubmission(session: EntrySession, deal: Deal) {
  const { closeEntry } = useEntryCommands();
  const submitGame = useGameSubmission();
  const [pending, setPending] = useState<{ session: EntrySession; input: GameInput } | null>(null);
  // The second tap of a double tap can arrive before React renders `pending`.
  const submittedSession = useRef<EntrySession | null>(null);

  async function submit(input: GameInput) {
    if (submittedSession.current === session) return;
    submittedSession.current = session;
    setPending({ session, input });
    if (await submitGame(session.target, input, deal)) closeEntry(session);
    else submittedSession.current = null;
    setPending((last) => (last?.session === session ? null : last));
  }

  return { pendingInput: pending?.session === session ? pending.input : null, submit };
}
