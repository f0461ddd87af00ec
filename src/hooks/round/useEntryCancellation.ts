import { useEntryCommands, useEntryState } from "@/contexts/EntryContext";
import { useDiscardConfirmation } from "@/hooks/useDiscardConfirmation";

/** Returns a function that closes Game entry. It asks first if card points would be lost. */
export function useEntryCancellation(): () => Promise<void> {
  const state = useEntryState();
  const { closeEntry } = useEntryCommands();
  const confirmDiscard = useDiscardConfirmation();
  return async () => {
    if (!state) return;
    const { session, form, pendingInput } = state;
    const hasTypedPoints =
      form.kind === "ramsch" && form.ramsch.typedPoints !== session.initialForm.ramsch.typedPoints;
    if (!hasTypedPoints || pendingInput || (await confirmDiscard())) closeEntry(session);
  };
}
