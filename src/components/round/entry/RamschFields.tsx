import { useTranslation } from "react-i18next";
import { useEntryState } from "@/contexts/EntryContext";
import { useOpenRound } from "@/contexts/RoundContext";
import { useRoundPlayers } from "@/hooks/useRoundPlayers";
import { EMPTY_RAMSCH_DRAFT, type RamschDraft, resolveRamschDraft } from "@/lib/entry/ramschDraft";
import { computeRamschValue, MAX_PUSH_COUNT } from "@/lib/scoring/ramsch";
import { Card, ChipGroup, Section } from "@/ui";
import { GrandHandToggle } from "./GrandHandToggle";
import { RamschPointsRow } from "./RamschPointsRow";
import type { EntrySectionProps } from "./types";

const PUSH_OPTIONS = Array.from({ length: MAX_PUSH_COUNT + 1 }, (_, value) => ({
  value,
  label: `${value}`,
}));

export function RamschFields({ form, dispatch }: EntrySectionProps) {
  const { t } = useTranslation();
  const round = useOpenRound();
  const { getPlayer } = useRoundPlayers(round);
  const isOpen = useEntryState()?.isOpen;
  const { ramsch: draft, deal } = form;
  const resolved = resolveRamschDraft(draft, deal.seatIds);
  const changeDraft = (changes: Partial<RamschDraft>) =>
    dispatch({ type: "changeRamsch", changes });

  function buildOutcomeOption(durchmarsch: boolean) {
    const { input } = resolveRamschDraft({ ...draft, durchmarsch }, deal.seatIds);
    const value = input ? computeRamschValue(input, deal.bock).value : 0;
    const label = t(durchmarsch ? "entry.ramsch.durchmarsch" : "entry.ramsch.loses", { value });
    return { value: durchmarsch, label };
  }

  // The inputs mount at each opening, so that the first one takes the focus only then.
  if (!isOpen) return null;

  return (
    <>
      <Section note={resolved.asksForOutcome ? undefined : t("entry.ramsch.hint")}>
        <GrandHandToggle form={form} dispatch={dispatch} />
        <Card>
          {deal.seatIds.map((playerId, seatIndex) => (
            <RamschPointsRow
              key={playerId}
              player={getPlayer(playerId)}
              draft={draft}
              resolved={resolved}
              autoFocus={seatIndex === 0 && draft === EMPTY_RAMSCH_DRAFT}
              onChange={changeDraft}
            />
          ))}
        </Card>
      </Section>
      {resolved.asksForOutcome && (
        <Section title={t("entry.ramsch.outcomeTitle")}>
          <ChipGroup
            label={t("entry.ramsch.outcomeTitle")}
            options={[false, true].map(buildOutcomeOption)}
            selectedValue={draft.durchmarsch ?? undefined}
            onSelect={(durchmarsch) => changeDraft({ durchmarsch })}
          />
        </Section>
      )}
      {(round.schieberamsch || draft.pushCount > 0) && (
        <Section title={t("entry.ramsch.pushCount")}>
          <ChipGroup
            label={t("entry.ramsch.pushCount")}
            options={PUSH_OPTIONS}
            selectedValue={draft.pushCount}
            onSelect={(pushCount) => changeDraft({ pushCount })}
          />
        </Section>
      )}
    </>
  );
}
