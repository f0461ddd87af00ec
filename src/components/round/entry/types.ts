import type { EntryAction, EntryForm } from "@/lib/entry/entryForm";
import type { GameInput } from "@/lib/scoring/types";

export type DispatchEntryAction = (action: EntryAction) => void;

export interface EntrySectionProps {
  form: EntryForm;
  dispatch: DispatchEntryAction;
}

export interface ResultFooterProps {
  form: EntryForm;
  /** The input that is being written. */
  pendingInput: GameInput | null;
  onSubmit: (input: GameInput) => void;
}
