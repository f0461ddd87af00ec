import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { formatUnreadableTitle } from "@/i18n/storageText";
import { Card, Icon, Row, Text } from "@/ui";
import { UnreadableValueActions } from "./UnreadableValueActions";

interface UnreadableValueCardProps {
  storageKey: string;
  onQuarantined: () => void;
}

export function UnreadableValueCard({ storageKey, onQuarantined }: UnreadableValueCardProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.content}>
        <Row>
          <Icon name="warning" color="negative" />
          <Text role="heading" size="headline" weight="semibold" style={styles.title}>
            {formatUnreadableTitle(t, storageKey)}
          </Text>
        </Row>
        <Text size="footnote" color="textSecondary">
          {t("storage.unreadableMessage")}
        </Text>
        <UnreadableValueActions storageKey={storageKey} onQuarantined={onQuarantined} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: { gap: theme.space(3), padding: theme.space(4) },
  title: { flex: 1 },
}));
