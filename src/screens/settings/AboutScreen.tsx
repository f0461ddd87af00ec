import { useTranslation } from "react-i18next";
import { AboutHeader } from "@/components/settings/AboutHeader";
import { COUNTING_METHODS } from "@/lib/schema/round";
import { Card, ListRow, Screen, ScrollBody, Section } from "@/ui";

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollBody>
        <AboutHeader />
        <Section title={t("settings.about.data")}>
          <Card>
            <ListRow
              icon="lock-closed-outline"
              title={t("settings.about.privacyTitle")}
              subtitle={t("settings.about.privacy")}
            />
            <ListRow
              icon="save-outline"
              title={t("settings.about.backupTitle")}
              subtitle={t("settings.about.backup")}
            />
          </Card>
        </Section>
        <Section title={t("settings.about.methods")}>
          <Card>
            {COUNTING_METHODS.map((method) => (
              <ListRow
                key={method}
                isName
                title={t(`skat.methods.${method}`)}
                subtitle={t(`skat.methodDescriptions.${method}`)}
              />
            ))}
          </Card>
        </Section>
        <Section title={t("settings.about.fonts")}>
          <Card>
            <ListRow isName title="Inter" subtitle={t("settings.about.inter")} />
            <ListRow isName title="Fraunces" subtitle={t("settings.about.fraunces")} />
            <ListRow isName title="Ionicons" subtitle={t("settings.about.ionicons")} />
          </Card>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
