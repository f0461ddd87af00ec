import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useUnistyles } from "react-native-unistyles";
import { PlayersScreen } from "@/screens/players/PlayersScreen";
import { RoundListScreen } from "@/screens/round-list/RoundListScreen";
import { SettingsScreen } from "@/screens/settings/SettingsScreen";
import { Icon, TAB_BAR_HEIGHT } from "@/ui";
import type { TabParamList } from "./paramLists";

const Tab = createBottomTabNavigator<TabParamList>();

function getTabOptions(
  title: string,
  icon: "albums" | "people" | "settings",
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        color={focused ? "primary" : "textSecondary"}
      />
    ),
  };
}

export function TabNavigator() {
  const { t } = useTranslation();
  const { theme } = useUnistyles();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: theme.colors.textSecondary,
        tabBarLabelStyle: { fontSize: 12, lineHeight: 16 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Rounds"
        component={RoundListScreen}
        options={getTabOptions(t("common.tabs.rounds"), "albums")}
      />
      <Tab.Screen
        name="Players"
        component={PlayersScreen}
        options={getTabOptions(t("common.tabs.players"), "people")}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={getTabOptions(t("common.tabs.settings"), "settings")}
      />
    </Tab.Navigator>
  );
}
