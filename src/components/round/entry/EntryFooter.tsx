import { useTranslation } from "react-i18next";
import { DeclarationFooter } from "./DeclarationFooter";
import { RamschFooter } from "./RamschFooter";
import { SaveFooter } from "./SaveFooter";
import type { EntryFooterProps } from "./types";

export function EntryFooter(props: EntryFooterProps) {
  const { t } = useTranslation();
  if (props.form.kind === "normal") return <DeclarationFooter {...props} />;
  if (props.form.kind === "ramsch") return <RamschFooter {...props} />;
  return (
    <SaveFooter
      result={t("round.passedIn")}
      explanation={t("entry.passedNote")}
      isPending={props.pendingInput !== null}
      onSave={() => props.onSubmit({ kind: "passed" })}
    />
  );
}
