import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useTranslation } from "react-i18next";
import { RoundHeaderActions } from "@/components/round/RoundHeaderActions";
import { RoundHeaderTitle } from "@/components/round/RoundHeaderTitle";
import { HouseRulesScreen } from "@/screens/round/HouseRulesScreen";
import { LateJoinerScreen } from "@/screens/round/LateJoinerScreen";
import { RoundDetailsScreen } from "@/screens/round/RoundDetailsScreen";
import { ScoresScreen } from "@/screens/round/ScoresScreen";
import { SeatsScreen } from "@/screens/round/SeatsScreen";
import { SettlementScreen } from "@/screens/round/SettlementScreen";
import { StatisticsScreen } from "@/screens/round/StatisticsScreen";
import type { RoundParamList } from "./paramLists";
import { useStackOptions } from "./useStackOptions";

const Stack = createNativeStackNavigator<RoundParamList>();

const scoresOptions = {
  headerTitle: () => <RoundHeaderTitle />,
  headerRight: () => <RoundHeaderActions />,
};

export function RoundNavigator() {
  const { t } = useTranslation();
  const { screenOptions, formOptions } = useStackOptions("round");
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Scores" component={ScoresScreen} options={scoresOptions} />
      <Stack.Screen name="Settlement" component={SettlementScreen} />
      <Stack.Screen name="Statistics" component={StatisticsScreen} />
      <Stack.Screen
        name="HouseRules"
        component={HouseRulesScreen}
        options={{ title: t("setup.houseRules.title") }}
      />
      <Stack.Screen
        name="Seats"
        component={SeatsScreen}
        options={{ title: t("round.menu.seats") }}
      />
      <Stack.Group screenOptions={formOptions}>
        <Stack.Screen
          name="RoundDetails"
          component={RoundDetailsScreen}
          options={{ title: t("round.menu.details") }}
        />
        <Stack.Screen
          name="LateJoiner"
          component={LateJoinerScreen}
          options={{ title: t("setup.lateJoiner.title") }}
        />
      </Stack.Group>
    </Stack.Navigator>
  );
}
