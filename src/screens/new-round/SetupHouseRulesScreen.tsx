import { useFormContext, useWatch } from "react-hook-form";
import { HouseRulesFields } from "@/components/setup/HouseRulesFields";
import type { SetupValues } from "@/hooks/new-round/useSetupForm";
import { Screen, ScrollBody } from "@/ui";

export function SetupHouseRulesScreen() {
  const { control, setValue } = useFormContext<SetupValues>();
  const rules = useWatch({ control, name: "houseRules" });
  return (
    <Screen>
      <ScrollBody>
        <HouseRulesFields
          rules={rules}
          hasStarted={false}
          onChange={(changes) => setValue("houseRules", { ...rules, ...changes })}
        />
      </ScrollBody>
    </Screen>
  );
}
