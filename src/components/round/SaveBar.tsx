import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { useOpenRound, useRoundCommands, useSaveStatus } from "@/contexts/RoundContext";
import { useNotSavedToast } from "@/hooks/useNotSavedToast";
import { hideToast, Icon, Row, Spinner, Text, Touchable } from "@/ui";

/** The Save button while auto-save is off. With auto-save on, it appears only after a failed write. */
export function SaveBar() {
  const { t } = useTranslation();
  const round = useOpenRound();
  const { saveRound } = useRoundCommands();
  const { savedRound, isDirty, isSaving } = useSaveStatus();
  const showNotSavedToast = useNotSavedToast();
  if (round.autoSave && (!isDirty || isSaving)) return null;

  async function saveChanges() {
    hideToast();
    if (!(await saveRound())) showNotSavedToast();
  }

  function formatStatus() {
    if (!isDirty) return t("round.saveBar.saved");
    const savedGames = new Set(savedRound?.games.map(({ id }) => id));
    const count = round.games.filter(({ id }) => !savedGames.has(id)).length;
    return count > 0
      ? t("round.saveBar.unsavedGames", { count })
      : t("round.saveBar.unsavedChanges");
  }

  const color = isDirty ? "onAccent" : "onRoundSecondary";
  const label = round.autoSave ? t("common.retry") : t("common.save");
  return (
    <Row style={styles.bar(isDirty)}>
      <Text size={14} color={color} maxFontSizeMultiplier={1.2} style={styles.status}>
        {formatStatus()}
      </Text>
      <Touchable
        aria-label={label}
        aria-busy={isSaving}
        disabled={!isDirty || isSaving}
        onPress={saveChanges}
        style={styles.button}
      >
        {isSaving ? (
          <Spinner label={t("round.saving")} color={color} />
        ) : (
          <Icon name="save-outline" size={18} color={color} />
        )}
        <Text weight="semibold" color={color} maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: (isDirty: boolean) => ({
    borderRadius: theme.radius.chip,
    backgroundColor: isDirty ? theme.colors.accent : theme.colors.roundSurface,
  }),
  status: { flex: 1, paddingLeft: theme.space(3.5), paddingVertical: theme.space(1) },
  button: {
    minHeight: theme.minTouchSize,
    flexDirection: "row",
    alignItems: "center",
    gap: theme.space(1.5),
    paddingHorizontal: theme.space(3.5),
  },
}));
