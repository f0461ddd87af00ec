import { NavigationContext } from "@react-navigation/native";
import { useContext } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { Button, EmptyState } from "@/ui";
import { HeaderlessScreen } from "./HeaderlessScreen";

export function CrashFallback({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  // Undefined for the root boundary. Inside a round, Back is the exit if the error recurs.
  const navigation = useContext(NavigationContext);
  return (
    <HeaderlessScreen>
      <EmptyState
        icon="construct-outline"
        title={t("storage.crash.title")}
        message={t("storage.crash.message")}
      >
        <Button
          label={t("storage.crash.restart")}
          icon="refresh"
          onPress={() => resetErrorBoundary()}
        />
        {navigation && (
          <Button label={t("common.back")} variant="plain" onPress={() => navigation.goBack()} />
        )}
      </EmptyState>
    </HeaderlessScreen>
  );
}
