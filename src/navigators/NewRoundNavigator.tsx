import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSetupForm } from "@/hooks/new-round/useSetupForm";
import { SetupHouseRulesScreen } from "@/screens/new-round/SetupHouseRulesScreen";
import { SetupScreen } from "@/screens/new-round/SetupScreen";
import type { NewRoundParamList, RootScreenProps } from "./paramLists";
import { useStackOptions } from "./useStackOptions";

const Stack = createNativeStackNavigator<NewRoundParamList>();

/** Both screens edit one form. */
export function NewRoundNavigator({ route }: RootScreenProps<"NewRound">) {
  const { t } = useTranslation();
  const { screenOptions } = useStackOptions("plain");
  const form = useSetupForm(route.params?.template);
  return (
    <FormProvider {...form}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen
          name="Setup"
          component={SetupScreen}
          options={{ title: t("roundList.newRound") }}
        />
        <Stack.Screen
          name="SetupHouseRules"
          component={SetupHouseRulesScreen}
          options={{ title: t("setup.houseRules.title") }}
        />
      </Stack.Navigator>
    </FormProvider>
  );
}
