import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { ColorName } from "@/theme/themes";
import { Spinner } from "./Spinner";

interface LoadingStateProps {
  color?: ColorName;
}

/** Fills its parent. */
export function LoadingState({ color }: LoadingStateProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <Spinner label={t("common.loading")} color={color} size="large" />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { flex: 1, alignItems: "center", justifyContent: "center", padding: theme.space(8) },
}));
