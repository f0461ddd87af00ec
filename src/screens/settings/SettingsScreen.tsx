import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { DefaultsSection } from "@/components/settings/DefaultsSection";
import { DisplaySection } from "@/components/settings/DisplaySection";
import { TransferSection } from "@/components/settings/TransferSection";
import { useServices } from "@/contexts/ServicesContext";
import { Card, ListRow, ScrollBody, TabScreen } from "@/ui";

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appVersion } = useServices();
  return (
    <TabScreen title={t("common.tabs.settings")}>
      <ScrollBody>
        <DefaultsSection />
        <DisplaySection />
        <TransferSection />
        <Card>
          <ListRow
            icon="information-circle-outline"
            title={t("settings.about.title")}
            value={appVersion}
            onPress={() => navigation.navigate("About")}
          />
        </Card>
      </ScrollBody>
    </TabScreen>
  );
}
