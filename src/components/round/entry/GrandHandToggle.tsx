import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { Row, Text, Toggle } from "@/ui";
import type { EntrySectionProps } from "./types";

export function GrandHandToggle({ form, dispatch }: EntrySectionProps) {
  const { t } = useTranslation();
  const label = t("entry.ramsch.grandHand");
  return (
    <Row style={styles.row}>
      <Text
        size="footnote"
        weight="semibold"
        color="textSecondary"
        maxFontSizeMultiplier={1.2}
        style={styles.heading}
      >
        {form.replacesRamsch ? "" : t("entry.ramsch.cardPoints")}
      </Text>
      <Text aria-hidden size="footnote" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
      <Toggle
        label={label}
        isOn={form.replacesRamsch}
        onChange={() => dispatch({ type: "toggleGrandHand" })}
      />
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { minHeight: theme.space(8), paddingLeft: theme.space(1) },
  heading: { flex: 1 },
}));
