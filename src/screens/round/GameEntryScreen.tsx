import { useLayoutEffect, useState } from "react";
import { CorrectionFields } from "@/components/round/entry/CorrectionFields";
import { DeclarationFields } from "@/components/round/entry/DeclarationFields";
import { EntryFooter } from "@/components/round/entry/EntryFooter";
import { EntryHeaderTitle } from "@/components/round/entry/EntryHeaderTitle";
import { RamschFields } from "@/components/round/entry/RamschFields";
import { RoundFrame } from "@/components/round/RoundFrame";
import { useOpenRound } from "@/contexts/RoundContext";
import { useEntryForm } from "@/hooks/useEntryForm";
import { openEntryForm } from "@/lib/entry/entryTarget";
import type { RoundScreenProps } from "@/navigators/paramLists";
import { ScrollBody } from "@/ui";

export function GameEntryScreen({ navigation, route }: RoundScreenProps<"GameEntry">) {
  const target = route.params;
  const round = useOpenRound();
  // The form keeps its deal, although the round moves on while the game is being written.
  const [initialForm] = useState(() => openEntryForm(round, target));
  const { form, dispatch, pendingInput, submit } = useEntryForm(target, initialForm);
  const { kind, declarerId, deal } = form;

  useLayoutEffect(() => {
    navigation.setOptions({
      headerTitle: () => (
        <EntryHeaderTitle kind={kind} declarerId={declarerId} deal={deal} dispatch={dispatch} />
      ),
    });
  }, [navigation, kind, declarerId, deal, dispatch]);

  return (
    <RoundFrame
      hasFooterSurface
      footer={<EntryFooter form={form} pendingInput={pendingInput} onSubmit={submit} />}
    >
      <ScrollBody gap={3}>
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
    </RoundFrame>
  );
}
