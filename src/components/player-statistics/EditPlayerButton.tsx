import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { Text, Touchable } from "@/ui";

interface EditPlayerButtonProps {
  playerId: string;
}

export function EditPlayerButton({ playerId }: EditPlayerButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t("statistics.player.edit")}
      onPress={() => navigation.navigate("PlayerEditor", { playerId })}
      style={styles.button}
    >
      <Text size="headline" weight="semibold" color="primary" maxFontSizeMultiplier={1.15}>
        {t("statistics.player.edit")}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    minHeight: theme.minTouchSize,
    justifyContent: "center",
    paddingHorizontal: theme.space(3),
  },
}));
