import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useRoundMenu } from "@/hooks/round/useRoundMenu";
import { IconButton, Row } from "@/ui";

export function RoundHeaderActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showMenu = useRoundMenu();
  return (
    <Row gap={0}>
      <IconButton
        icon="cash-outline"
        color="onRound"
        label={t("round.menu.settlement")}
        onPress={() => navigation.navigate("Settlement")}
      />
      <IconButton
        icon="ellipsis-horizontal"
        color="onRound"
        label={t("round.menu.open")}
        onPress={showMenu}
      />
    </Row>
  );
}
