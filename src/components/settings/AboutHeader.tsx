import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { GameTypeIcon } from "@/components/shared/GameTypeIcon";
import { useServices } from "@/contexts/ServicesContext";
import { Row, Text } from "@/ui";

const SUITS = ["clubs", "spades", "hearts", "diamonds"] as const;

export function AboutHeader() {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  return (
    <View style={styles.header}>
      <Row>
        {SUITS.map((suit) => (
          <GameTypeIcon key={suit} type={suit} size={26} />
        ))}
      </Row>
      <Text role="heading" size="largeTitle" weight="serif">
        {t("settings.about.appName")}
      </Text>
      <Text color="textSecondary" align="center">
        {t("settings.about.tagline")} · {t("settings.about.version", { version: appVersion })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { alignItems: "center", gap: theme.space(1), paddingBottom: theme.space(2) },
}));
