import { useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { RoundFrame } from "@/components/round/RoundFrame";
import { BalanceSection } from "@/components/round/settlement/BalanceSection";
import { PaymentSection } from "@/components/round/settlement/PaymentSection";
import { SettlementActions } from "@/components/round/settlement/SettlementActions";
import { SettlementModeSection } from "@/components/round/settlement/SettlementModeSection";
import { useOpenRound } from "@/contexts/RoundContext";
import { useRoundSettlement } from "@/hooks/round/useRoundSettlement";
import { useFormatters } from "@/hooks/useFormatters";
import type { RoundScreenProps } from "@/navigators/paramLists";
import { HeaderTitle, ScrollBody } from "@/ui";

export function SettlementScreen({ navigation }: RoundScreenProps<"Settlement">) {
  const { t } = useTranslation();
  const rate = useFormatters().formatRate(useOpenRound());
  const { settlement, textContext } = useRoundSettlement();

  useLayoutEffect(() => {
    navigation.setOptions({
      headerTitle: () => (
        <HeaderTitle title={t("settlement.title")} subtitle={t("settlement.rate", { rate })} />
      ),
    });
  }, [navigation, t, rate]);

  return (
    <RoundFrame footer={<SettlementActions settlement={settlement} textContext={textContext} />}>
      <ScrollBody>
        <BalanceSection settlement={settlement} />
        <PaymentSection settlement={settlement} textContext={textContext} />
        <SettlementModeSection />
      </ScrollBody>
    </RoundFrame>
  );
}
