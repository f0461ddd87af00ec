import { useTranslation } from "react-i18next";
import { isTrumpGame, MAX_MATADORS } from "@/lib/scoring/gameValue";
import { Section } from "@/ui";
import { DeclarerPicker } from "./DeclarerPicker";
import { ExtrasPicker } from "./ExtrasPicker";
import { GameTypePicker } from "./GameTypePicker";
import { GrandHandToggle } from "./GrandHandToggle";
import { MatadorRow } from "./MatadorRow";
import type { EntrySectionProps } from "./types";

interface DeclarationFieldsProps extends EntrySectionProps {
  /** True if the screen was opened without tapping a declarer. */
  showsDeclarer: boolean;
}

export function DeclarationFields({ form, dispatch, showsDeclarer }: DeclarationFieldsProps) {
  const { t } = useTranslation();
  const { type, matadors, withMatadors } = form.declaration;
  const isNormal = form.kind === "normal";

  return (
    <>
      {form.replacesRamsch && <GrandHandToggle form={form} dispatch={dispatch} />}
      {(showsDeclarer || form.replacesRamsch) && <DeclarerPicker form={form} dispatch={dispatch} />}
      {!form.replacesRamsch && (
        <GameTypePicker selectedType={isNormal ? type : null} dispatch={dispatch} />
      )}
      {isNormal && isTrumpGame(type) && (
        <Section title={t("entry.matadors")}>
          {[true, false].map((isWithRow) => (
            <MatadorRow
              key={String(isWithRow)}
              withMatadors={isWithRow}
              selectedCount={isWithRow === withMatadors ? matadors : null}
              maxCount={MAX_MATADORS[type]}
              dispatch={dispatch}
            />
          ))}
        </Section>
      )}
      {isNormal && <ExtrasPicker form={form} dispatch={dispatch} />}
    </>
  );
}
