import { useTranslation } from "react-i18next";
import { RoundFrame } from "@/components/round/RoundFrame";
import { HouseRulesFields } from "@/components/setup/HouseRulesFields";
import { useOpenRound } from "@/contexts/RoundContext";
import { useQueueOptions } from "@/hooks/round/useQueueOptions";
import { useRoundAction } from "@/hooks/round/useRoundAction";
import { updateRoundOptions } from "@/lib/round/roundActions";
import { Card, ListRow, ScrollBody, Section } from "@/ui";

export function HouseRulesScreen() {
  const { t } = useTranslation();
  const round = useOpenRound();
  const runAction = useRoundAction();
  const queueOptions = useQueueOptions();
  return (
    <RoundFrame>
      <ScrollBody>
        {queueOptions.length > 0 && (
          <Section title={t("setup.houseRules.queue")} note={t("setup.houseRules.queueNote")}>
            <Card>
              {queueOptions.map(({ key, label, description, icon, onSelect }) => (
                <ListRow
                  key={key}
                  title={label}
                  subtitle={description}
                  icon={icon}
                  isAction
                  onPress={onSelect}
                />
              ))}
            </Card>
          </Section>
        )}
        <HouseRulesFields
          rules={round}
          hasStarted
          onChange={(changes) => runAction((latest) => updateRoundOptions(latest, changes))}
        />
      </ScrollBody>
    </RoundFrame>
  );
}
