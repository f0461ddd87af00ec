import type { ReactNode } from "react";
import { StatusBar, View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { Screen } from "@/ui";

interface HeaderlessScreenProps {
  children: ReactNode;
}

/** A `Screen` that replaces a navigator, so it styles the status bar and keeps clear of it. */
export function HeaderlessScreen({ children }: HeaderlessScreenProps) {
  const { rt } = useUnistyles();
  return (
    <Screen>
      <StatusBar barStyle={rt.themeName === "dark" ? "light-content" : "dark-content"} />
      <View style={styles.content}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create((_theme, runtime) => ({
  content: { flex: 1, paddingTop: runtime.insets.top },
}));
