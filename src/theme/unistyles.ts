import { StyleSheet, UnistylesRuntime } from "react-native-unistyles";
import { darkTheme, lightTheme, type Theme } from "./themes";

declare module "react-native-unistyles" {
  interface UnistylesThemes {
    light: Theme;
    dark: Theme;
  }
}

StyleSheet.configure({
  themes: { light: lightTheme, dark: darkTheme },
  settings: { adaptiveThemes: true },
});

export function applyTheme(preference: "system" | "light" | "dark"): void {
  UnistylesRuntime.setAdaptiveThemes(preference === "system");
  if (preference !== "system") UnistylesRuntime.setTheme(preference);
}
