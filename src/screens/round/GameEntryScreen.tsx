import { memo, useCallback } from "react";
import { CorrectionFields } from "@/components/round/entry/CorrectionFields";
import { DeclarationFields } from "@/components/round/entry/DeclarationFields";
import { EntryFooter } from "@/components/round/entry/EntryFooter";
import { EntryHeader } from "@/components/round/entry/EntryHeader";
import { RamschFields } from "@/components/round/entry/RamschFields";
import { StatusBanner } from "@/components/round/StatusBanner";
import { type EntrySession, useEntryCommands } from "@/contexts/EntryContext";
import { useServices } from "@/contexts/ServicesContext";
import type { EntryAction, EntryForm } from "@/lib/entry/entryForm";
import { resolveRamschDraft } from "@/lib/entry/ramschDraft";
import { Screen, ScrollBody } from "@/ui";

interface GameEntryScreenProps {
  session: EntrySession;
  form: EntryForm;
}

export const GameEntryScreen = memo(function GameEntryScreen({
  session,
  form,
}: GameEntryScreenProps) {
  const { haptics } = useServices();
  const { changeForm } = useEntryCommands();
  const { target, initialForm } = session;
  const { kind, declarerId, deal } = form;

  // The Durchmarsch question must not stay behind the number pad.
  const asksForOutcome =
    kind === "ramsch" && resolveRamschDraft(form.ramsch, deal.seatIds).asksForOutcome;

  const dispatch = useCallback(
    (action: EntryAction) => {
      haptics.playSelection();
      changeForm(action);
    },
    [haptics, changeForm],
  );

  return (
    <Screen hasFooterSurface footer={<EntryFooter session={session} form={form} />}>
      <EntryHeader kind={kind} declarerId={declarerId} deal={deal} dispatch={dispatch} />
      <StatusBanner />
      <ScrollBody gap={3} scrollResetKey={session} isPinnedToEnd={asksForOutcome}>
        {target.mode !== "record" && (
          <CorrectionFields target={target} form={form} dispatch={dispatch} />
        )}
        {kind === "ramsch" ? (
          <RamschFields form={form} dispatch={dispatch} />
        ) : (
          <DeclarationFields
            form={form}
            dispatch={dispatch}
            showsDeclarer={!initialForm.declarerId || !declarerId}
          />
        )}
      </ScrollBody>
    </Screen>
  );
});
