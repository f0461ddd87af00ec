import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useRoundMenu } from "@/hooks/round/useRoundMenu";
import { useStableCallback } from "@/hooks/useStableCallback";
import { IconButton, Row } from "@/ui";

export function RoundHeaderActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showMenu = useStableCallback(useRoundMenu());
  const openSettlement = useCallback(() => navigation.navigate("Settlement"), [navigation]);
  return (
    <Row gap={0}>
      <IconButton
        icon="cash-outline"
        color="onRound"
        label={t("round.menu.settlement")}
        onPress={openSettlement}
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
