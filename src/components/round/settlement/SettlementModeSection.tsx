import { useTranslation } from "react-i18next";
import { useOpenRound } from "@/contexts/RoundContext";
import { useRoundAction } from "@/hooks/round/useRoundAction";
import { updateRoundOptions } from "@/lib/round/roundActions";
import { SETTLEMENT_MODES, type SettlementMode } from "@/lib/schema/round";
import { ChipGroup, Section } from "@/ui";

export function SettlementModeSection() {
  const { t } = useTranslation();
  const { settlementMode } = useOpenRound();
  const runAction = useRoundAction();

  function selectMode(mode: SettlementMode) {
    if (mode === settlementMode) return;
    runAction((round) => updateRoundOptions(round, { settlementMode: mode }));
  }

  return (
    <Section
      title={t("settlement.modeLabel")}
      note={t(`settlement.modeDescriptions.${settlementMode}`)}
    >
      <ChipGroup
        label={t("settlement.modeLabel")}
        options={SETTLEMENT_MODES.map((value) => ({
          value,
          label: t(`settlement.modes.${value}`),
        }))}
        selectedValue={settlementMode}
        onSelect={selectMode}
      />
    </Section>
  );
}
