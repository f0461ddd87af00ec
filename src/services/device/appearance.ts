import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { Appearance } from "react-native";
import type { Services } from "../types";

/** Keeps the splash screen visible until `hideSplashScreen`. Must run before the first render. */
export function retainSplashScreen(): void {
  preventAutoHideAsync().catch(console.warn);
}

export const appearance: Services["appearance"] = {
  setColorScheme: (theme) => Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
  hideSplashScreen: hide,
};
