import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { ColorName } from "@/theme/themes";
import { Button, Row, Text } from "@/ui";

interface SaveFooterProps {
  result?: string;
  resultColor?: ColorName;
  explanation: string;
  hasError?: boolean;
  isPending: boolean;
  /** Undefined while the form is incomplete. */
  onSave: (() => void) | undefined;
}

/** The footer of a Ramsch or a passed deal, which are neither won nor lost. */
export function SaveFooter({
  result,
  resultColor,
  explanation,
  hasError,
  isPending,
  onSave,
}: SaveFooterProps) {
  const { t } = useTranslation();
  return (
    <Row gap={3}>
      <View aria-live="polite" style={styles.texts}>
        {result && (
          <Text
            testID="game-value"
            size={result.length > 13 ? "headline" : "display"}
            weight="bold"
            color={resultColor}
            isNumeric
            maxFontSizeMultiplier={1.2}
          >
            {result}
          </Text>
        )}
        <Text
          size="footnote"
          color={hasError ? "negative" : "textSecondary"}
          maxFontSizeMultiplier={1.2}
        >
          {explanation}
        </Text>
      </View>
      <Button
        label={t("common.save")}
        isDisabled={!onSave}
        isPending={isPending}
        onPress={() => onSave?.()}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  button: { minWidth: 124 },
});
