import { useNavigation } from "@react-navigation/native";
import { useCallback, useReducer, useRef, useState } from "react";
import { useServices } from "@/contexts/ServicesContext";
import { type EntryAction, type EntryForm, reduceEntryForm } from "@/lib/entry/entryForm";
import type { EntryTarget } from "@/lib/entry/entryTarget";
import type { GameInput } from "@/lib/scoring/types";
import { useDiscardGuard } from "./useDiscardGuard";
import { useGameSubmission } from "./useGameSubmission";

/** The state of Game entry. `submit` writes the game once, and then closes the screen. */
export function useEntryForm(target: EntryTarget, initialForm: EntryForm) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const submitGame = useGameSubmission();
  const [form, dispatchAction] = useReducer(reduceEntryForm, initialForm);
  const [pendingInput, setPendingInput] = useState<GameInput | null>(null);
  // Stays true after a success, because the screen still takes taps while it closes.
  const isSubmitted = useRef(false);
  const hasTypedPoints = form.ramsch.typedPoints !== initialForm.ramsch.typedPoints;
  const disableDiscardGuard = useDiscardGuard(
    form.kind === "ramsch" && hasTypedPoints && !pendingInput,
  );

  const dispatch = useCallback(
    (action: EntryAction) => {
      haptics.playSelection();
      dispatchAction(action);
    },
    [haptics],
  );

  async function submit(input: GameInput) {
    if (isSubmitted.current) return;
    isSubmitted.current = true;
    setPendingInput(input);
    if (await submitGame(target, input, form.deal)) {
      disableDiscardGuard();
      if (navigation.isFocused()) navigation.goBack();
      return;
    }
    isSubmitted.current = false;
    setPendingInput(null);
  }

  return { form, dispatch, pendingInput, submit };
}
