import "@/theme/unistyles";
import { useState } from "react";
import { I18nextProvider } from "react-i18next";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { CrashBoundary } from "@/components/storage/CrashBoundary";
import { SavedDataGate } from "@/components/storage/SavedDataGate";
import { ServicesContext } from "@/contexts/ServicesContext";
import { createI18n, resolveLocale } from "@/i18n/createI18n";
import { RootNavigator } from "@/navigators/RootNavigator";
import type { Services } from "@/services/types";
import { OptionSheetProvider, ToastProvider } from "@/ui";

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps) {
  const [i18n] = useState(() =>
    createI18n(resolveLocale("system", services.locale.getLanguageTags())),
  );
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <I18nextProvider i18n={i18n}>
            <ToastProvider>
              <CrashBoundary>
                <OptionSheetProvider>
                  <SavedDataGate>
                    <RootNavigator />
                  </SavedDataGate>
                </OptionSheetProvider>
              </CrashBoundary>
            </ToastProvider>
          </I18nextProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
