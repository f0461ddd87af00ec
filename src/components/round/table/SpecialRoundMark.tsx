import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import type { SpecialRoundKind } from "@/lib/schema/game";
import { Text } from "@/ui";

interface SpecialRoundMarkProps {
  kind: SpecialRoundKind;
}

/** The letter that marks a game of a Bock or Ramsch round in the table. */
export function SpecialRoundMark({ kind }: SpecialRoundMarkProps) {
  const { t } = useTranslation();
  return (
    <Text
      size={11}
      weight="bold"
      color="onAccent"
      align="center"
      allowFontScaling={false}
      style={styles.mark}
    >
      {t(`skat.abbreviations.${kind}`)}
    </Text>
  );
}

const styles = StyleSheet.create((theme) => ({
  mark: { width: 14, overflow: "hidden", borderRadius: 4, backgroundColor: theme.colors.accent },
}));
