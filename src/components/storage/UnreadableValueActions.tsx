import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useUnreadableValue } from "@/hooks/useUnreadableValue";
import { Button } from "@/ui";

interface UnreadableValueActionsProps {
  storageKey: string;
  onQuarantined: () => void;
}

export function UnreadableValueActions({ storageKey, onQuarantined }: UnreadableValueActionsProps) {
  const { t } = useTranslation();
  const { isPending, shareValue, quarantineValue } = useUnreadableValue(storageKey, onQuarantined);
  return (
    <View style={styles.actions}>
      <Button
        label={t("storage.share")}
        icon="share-outline"
        isDisabled={isPending}
        onPress={shareValue}
        style={styles.button}
      />
      <Button
        label={t("storage.moveAside")}
        variant="outlined"
        isDisabled={isPending}
        onPress={quarantineValue}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: theme.space(2) },
  button: { flexGrow: 1 },
}));
