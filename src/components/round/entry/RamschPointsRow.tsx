import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { PlayerAvatar } from "@/components/shared/PlayerAvatar";
import { parseWholeNumber } from "@/lib/entry/parseWholeNumber";
import type { RamschDraft, ResolvedRamsch } from "@/lib/entry/ramschDraft";
import type { RoundPlayer } from "@/lib/players/roundPlayers";
import { Chip, Row, Text, TextInput } from "@/ui";

interface RamschPointsRowProps {
  player: RoundPlayer;
  draft: RamschDraft;
  resolved: ResolvedRamsch;
  autoFocus: boolean;
  onChange: (changes: Partial<RamschDraft>) => void;
}

export function RamschPointsRow({
  player,
  draft,
  resolved,
  autoFocus,
  onChange,
}: RamschPointsRowProps) {
  const { t } = useTranslation();
  const { id, name } = player;
  const hasNoTrick = resolved.noTrickPlayerIds.includes(id);

  function toggleNoTrick() {
    const otherIds = draft.zeroPointTrickIds.filter((playerId) => playerId !== id);
    onChange({ zeroPointTrickIds: hasNoTrick ? [...otherIds, id] : otherIds });
  }

  return (
    <Row gap={2.5} style={styles.row}>
      <PlayerAvatar player={player} />
      <Text weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1.15} style={styles.name}>
        {name}
      </Text>
      {resolved.points[id] === 0 && (
        <Chip
          role="checkbox"
          label={t("entry.ramsch.noTrick")}
          accessibilityLabel={t("entry.ramsch.noTrickOf", { name })}
          isSelected={hasNoTrick}
          onPress={toggleNoTrick}
          style={styles.noTrick}
        />
      )}
      <TextInput
        variant="number"
        inputMode="numeric"
        maxLength={3}
        autoFocus={autoFocus}
        label={t("entry.ramsch.cardPointsOf", { name })}
        value={`${draft.typedPoints[id] ?? ""}`}
        placeholder={`${resolved.points[id] ?? ""}`}
        hasError={resolved.problem?.code === "pointSumInvalid"}
        onChangeText={(text) =>
          onChange({ typedPoints: { ...draft.typedPoints, [id]: parseWholeNumber(text) } })
        }
      />
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { paddingHorizontal: theme.space(3.5), paddingVertical: theme.space(1.5) },
  name: { flex: 1 },
  noTrick: { paddingHorizontal: theme.space(2.5) },
}));
