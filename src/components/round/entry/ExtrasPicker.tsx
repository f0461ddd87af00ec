import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useOpenRound } from "@/contexts/RoundContext";
import { canBeOverbid, isTrumpGame, listOverbids } from "@/lib/scoring/gameValue";
import type { Modifier } from "@/lib/scoring/types";
import { Chip, Section, useOptionSheet, ValueChip } from "@/ui";
import type { EntrySectionProps } from "./types";

const NULL_MODIFIERS: Modifier[] = ["contra", "re"];
const TRUMP_MODIFIERS: Modifier[] = [
  "hand",
  "schneider",
  "schwarz",
  "ouvert",
  "schneiderAnnounced",
  "schwarzAnnounced",
  "contra",
  "re",
];

export function ExtrasPicker({ form, dispatch }: EntrySectionProps) {
  const { t } = useTranslation();
  const { bockTriggers } = useOpenRound();
  const showOptionSheet = useOptionSheet();
  const chipStyle = useWindowDimensions().fontScale > 1.1 ? styles.halfWidth : styles.thirdWidth;
  const { declaration, tiedAtSixty, replacesRamsch } = form;
  const { bid } = declaration;
  const isTrump = isTrumpGame(declaration.type);

  const toggleModifier = useCallback(
    (modifier: Modifier) => dispatch({ type: "toggleModifier", modifier }),
    [dispatch],
  );

  function toggleOverbid() {
    if (bid) return dispatch({ type: "selectBid", bid: undefined });
    const options = listOverbids(declaration).map((overbid) => ({
      label: `${overbid}`,
      onSelect: () => dispatch({ type: "selectBid", bid: overbid }),
    }));
    showOptionSheet({
      title: t("entry.bidTitle"),
      message: t("entry.bidMessage"),
      options,
      isGrid: true,
    });
  }

  return (
    <Section title={t("entry.extras")}>
      <View style={styles.grid}>
        {(isTrump ? TRUMP_MODIFIERS : NULL_MODIFIERS).map((modifier) => (
          <ValueChip
            key={modifier}
            role="checkbox"
            label={t(`skat.modifiers.${modifier}`)}
            value={modifier}
            isSelected={declaration[modifier]}
            isDisabled={replacesRamsch && modifier === "hand"}
            onSelect={toggleModifier}
            style={chipStyle}
          />
        ))}
        {isTrump && (
          <Chip
            role="checkbox"
            label={bid ? t("entry.bidChip", { bid }) : t("entry.overbid")}
            isSelected={bid !== undefined}
            isDisabled={!canBeOverbid(declaration)}
            onPress={toggleOverbid}
            style={chipStyle}
          />
        )}
        {isTrump && (tiedAtSixty || bockTriggers.includes("tiedAtSixty")) && (
          <Chip
            role="checkbox"
            label={t("skat.notation.tiedAtSixty")}
            isSelected={tiedAtSixty}
            onPress={() => dispatch({ type: "toggleTiedAtSixty" })}
            style={chipStyle}
          />
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: theme.space(1.5) },
  thirdWidth: { flexGrow: 1, flexBasis: "30%", paddingHorizontal: theme.space(1.5) },
  halfWidth: { flexGrow: 1, flexBasis: "45%", paddingHorizontal: theme.space(4) },
}));
