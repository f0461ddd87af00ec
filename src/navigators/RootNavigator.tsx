import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StatusBar } from "react-native";
import { useUnistyles } from "react-native-unistyles";
import { useAppliedSettings } from "@/hooks/useAppliedSettings";
import { PlayerEditorScreen } from "@/screens/players/PlayerEditorScreen";
import { PlayerStatisticsScreen } from "@/screens/players/PlayerStatisticsScreen";
import { AboutScreen } from "@/screens/settings/AboutScreen";
import { CurrencyScreen } from "@/screens/settings/CurrencyScreen";
import { DefaultRateScreen } from "@/screens/settings/DefaultRateScreen";
import { ImportScreen } from "@/screens/settings/ImportScreen";
import { NewRoundNavigator } from "./NewRoundNavigator";
import type { RootParamList } from "./paramLists";
import { RoundRoute } from "./RoundRoute";
import { TabNavigator } from "./TabNavigator";
import { useStackOptions } from "./useStackOptions";

const Stack = createNativeStackNavigator<RootParamList>();

export function RootNavigator() {
  const { t } = useTranslation();
  const { theme, rt } = useUnistyles();
  const { screenOptions, formOptions } = useStackOptions("plain");
  useAppliedSettings();

  const isDark = rt.themeName === "dark";
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    const { background, surface, text, border, primary } = theme.colors;
    const colors = { ...baseTheme.colors, background, card: surface, text, border, primary };
    const font = { fontFamily: theme.fonts.semibold, fontWeight: "normal" } as const;
    return {
      ...baseTheme,
      colors,
      fonts: { regular: font, medium: font, bold: font, heavy: font },
    };
  }, [isDark, theme]);

  return (
    <NavigationContainer theme={navigationTheme}>
      <StatusBar barStyle={isDark ? "light-content" : "dark-content"} />
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Group screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="NewRound" component={NewRoundNavigator} />
          <Stack.Screen name="Round" component={RoundRoute} />
        </Stack.Group>
        <Stack.Screen name="PlayerStatistics" component={PlayerStatisticsScreen} />
        <Stack.Screen
          name="About"
          component={AboutScreen}
          options={{ title: t("settings.about.title") }}
        />
        <Stack.Group screenOptions={formOptions}>
          <Stack.Screen
            name="PlayerEditor"
            component={PlayerEditorScreen}
            options={({ route }) => ({
              title: t(route.params ? "players.editPlayer" : "players.newPlayer"),
            })}
          />
          <Stack.Screen
            name="DefaultRate"
            component={DefaultRateScreen}
            options={{ title: t("common.rate.label") }}
          />
          <Stack.Screen
            name="Currency"
            component={CurrencyScreen}
            options={{ title: t("settings.currency.label") }}
          />
          <Stack.Screen
            name="Import"
            component={ImportScreen}
            options={{ title: t("transfer.import.title") }}
          />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
