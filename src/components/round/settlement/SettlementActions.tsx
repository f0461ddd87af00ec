import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { useOpenRound } from "@/contexts/RoundContext";
import { useServices } from "@/contexts/ServicesContext";
import { useRoundAction } from "@/hooks/round/useRoundAction";
import type { RoundSettlement } from "@/hooks/round/useRoundSettlement";
import { usePendingTask } from "@/hooks/usePendingTask";
import { formatMethod } from "@/i18n/roundText";
import { formatSettlement } from "@/i18n/settlementText";
import { finishRound, reopenRound } from "@/lib/round/roundActions";
import { isBierlachsLimitReached } from "@/lib/scoring/standings";
import { Button, Row, showToast, Text } from "@/ui";

export function SettlementActions({ settlement, textContext }: RoundSettlement) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const round = useOpenRound();
  const runAction = useRoundAction();
  const shareTask = usePendingTask();
  const statusTask = usePendingTask();
  const isOpen = round.status === "open";
  const isLimitReached = isBierlachsLimitReached(round);

  function shareSettlement() {
    return sharing
      .shareText(formatSettlement(textContext, settlement))
      .catch(() => showToast({ message: t("common.shareFailed"), icon: "warning-outline" }));
  }

  return (
    <>
      {isLimitReached && (
        <Text size="footnote" color="textSecondary" align="center" maxFontSizeMultiplier={1.2}>
          {t("settlement.limitReached", { method: formatMethod(t, round) })}
        </Text>
      )}
      <Row style={styles.buttons}>
        <Button
          label={t("settlement.share")}
          icon="share-outline"
          variant={isOpen ? "outlined" : "primary"}
          onPress={() => shareTask.runTask(shareSettlement)}
          style={styles.button}
        />
        {!isLimitReached && (
          <Button
            label={t(isOpen ? "round.menu.finish" : "round.menu.reopen")}
            variant={isOpen ? "primary" : "outlined"}
            isPending={statusTask.isPending}
            onPress={() => statusTask.runTask(() => runAction(isOpen ? finishRound : reopenRound))}
            style={styles.button}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { alignItems: "stretch" },
  button: { flex: 1 },
});
