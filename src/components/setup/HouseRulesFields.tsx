import { useTranslation } from "react-i18next";
import { BOCK_TRIGGERS, type BockTrigger, type HouseRules } from "@/lib/schema/round";
import { Card, Section } from "@/ui";
import { ListLengthField } from "./ListLengthField";
import { RuleToggleRow } from "./RuleToggleRow";

interface HouseRulesFieldsProps {
  rules: HouseRules;
  /** Disables the rule that is fixed at the start of a round. */
  hasStarted: boolean;
  onChange: (changes: Partial<HouseRules>) => void;
}

export function HouseRulesFields({ rules, hasStarted, onChange }: HouseRulesFieldsProps) {
  const { t } = useTranslation(undefined, { keyPrefix: "setup.houseRules" });

  function setTrigger(changed: BockTrigger, isOn: boolean) {
    const bockTriggers = BOCK_TRIGGERS.filter((trigger) =>
      trigger === changed ? isOn : rules.bockTriggers.includes(trigger),
    );
    onChange({ bockTriggers });
  }

  return (
    <>
      <Section title={t("table")}>
        <Card>
          <ListLengthField
            listLength={rules.listLength}
            onChange={(listLength) => onChange({ listLength })}
          />
          <RuleToggleRow
            title={t("fivePlayerTable")}
            description={t(hasStarted ? "fixedAtStart" : "fivePlayerTableDescription")}
            isOn={rules.officialFivePlayerTable}
            isDisabled={hasStarted}
            onChange={(officialFivePlayerTable) => onChange({ officialFivePlayerTable })}
          />
          <RuleToggleRow
            title={t("schieberamsch")}
            description={t("schieberamschDescription")}
            isOn={rules.schieberamsch}
            onChange={(schieberamsch) => onChange({ schieberamsch })}
          />
        </Card>
      </Section>
      <Section title={t("triggers")} note={t("triggersNote")}>
        <Card>
          {BOCK_TRIGGERS.map((trigger) => (
            <RuleToggleRow
              key={trigger}
              title={t(`triggerNames.${trigger}`)}
              description={t(`triggerDescriptions.${trigger}`)}
              isOn={rules.bockTriggers.includes(trigger)}
              onChange={(isOn) => setTrigger(trigger, isOn)}
            />
          ))}
        </Card>
      </Section>
      <Card>
        <RuleToggleRow
          title={t("ramschAfterBock")}
          description={t("ramschAfterBockDescription")}
          isOn={rules.ramschAfterBock}
          onChange={(ramschAfterBock) => onChange({ ramschAfterBock })}
        />
      </Card>
    </>
  );
}
