import { useTranslation } from "react-i18next";
import { type EntrySession, useEntryState } from "@/contexts/EntryContext";
import { useEntrySubmission } from "@/hooks/round/useEntrySubmission";
import type { EntryForm } from "@/lib/entry/entryForm";
import { DeclarationFooter } from "./DeclarationFooter";
import { RamschFooter } from "./RamschFooter";
import { SaveFooter } from "./SaveFooter";

interface EntryFooterProps {
  session: EntrySession;
  form: EntryForm;
}

export function EntryFooter({ session, form }: EntryFooterProps) {
  const { t } = useTranslation();
  const pendingInput = useEntryState()?.pendingInput ?? null;
  const submitInput = useEntrySubmission(session, form.deal);
  const props = { form, pendingInput, onSubmit: submitInput };
  if (form.kind === "normal") return <DeclarationFooter {...props} />;
  if (form.kind === "ramsch") return <RamschFooter {...props} />;
  return (
    <SaveFooter
      result={t("round.passedIn")}
      explanation={t("entry.passedNote")}
      isPending={pendingInput !== null}
      onSave={() => submitInput({ kind: "passed" })}
    />
  );
}
