import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { useOpenRound } from "@/contexts/RoundContext";
import { useRoundPlayers } from "@/hooks/useRoundPlayers";
import { formatRoleDeltas } from "@/i18n/entryText";
import { formatDeclarationArithmetic } from "@/i18n/gameArithmetic";
import { shortenName } from "@/i18n/roundText";
import { getNormalGameInput } from "@/lib/entry/entryForm";
import { computeRoleDeltas } from "@/lib/scoring/countingMethods";
import { computeGameValue } from "@/lib/scoring/gameValue";
import { Button, Row, Text } from "@/ui";
import type { ResultFooterProps } from "./types";

export function DeclarationFooter({ form, pendingInput, onSubmit }: ResultFooterProps) {
  const { t } = useTranslation();
  const round = useOpenRound();
  const { getName } = useRoundPlayers(round);
  const { declaration, deal } = form;
  const { value } = computeGameValue(declaration, deal.bock);

  function renderResultButton(won: boolean) {
    const input = getNormalGameInput(form, won);
    const deltas = computeRoleDeltas({ value, won }, round, deal.activePlayerIds.length);
    return (
      <Button
        label={t(won ? "entry.won" : "entry.lost")}
        detail={
          input ? formatRoleDeltas(t, deltas, shortenName(getName(input.declarerId))) : undefined
        }
        variant={won ? "primary" : "danger"}
        isDisabled={!input}
        isPending={pendingInput?.kind === "normal" && pendingInput.won === won}
        onPress={() => input && onSubmit(input)}
        style={styles.fill}
      />
    );
  }

  return (
    <>
      <Row gap={3}>
        <Text size={14} color="textSecondary" maxFontSizeMultiplier={1.2} style={styles.fill}>
          {formatDeclarationArithmetic(t, declaration, deal.bock)}
        </Text>
        <Text
          testID="game-value"
          aria-live="polite"
          size="largeTitle"
          weight="bold"
          isNumeric
          maxFontSizeMultiplier={1.2}
        >
          {value}
        </Text>
      </Row>
      <Row style={styles.buttons}>
        {renderResultButton(false)}
        {renderResultButton(true)}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  buttons: { minHeight: 58, alignItems: "stretch" },
});
