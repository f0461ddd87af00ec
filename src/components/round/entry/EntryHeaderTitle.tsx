import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { PlayerAvatar } from "@/components/shared/PlayerAvatar";
import { useOpenRound } from "@/contexts/RoundContext";
import { useRoundPlayers } from "@/hooks/useRoundPlayers";
import { shortenName } from "@/i18n/roundText";
import type { EntryForm } from "@/lib/entry/entryForm";
import { Icon, Text, Touchable } from "@/ui";
import { usePlayerSheet } from "../usePlayerSheet";
import type { DispatchEntryAction } from "./types";

export interface EntryHeaderTitleProps extends Pick<EntryForm, "kind" | "declarerId" | "deal"> {
  dispatch: DispatchEntryAction;
}

/** Names the declarer and switches to another one, or to Ramsch. */
export function EntryHeaderTitle({ kind, declarerId, deal, dispatch }: EntryHeaderTitleProps) {
  const { t } = useTranslation();
  const { getPlayer } = useRoundPlayers(useOpenRound());
  const showPlayerSheet = usePlayerSheet();
  const declarer = kind === "normal" && declarerId ? getPlayer(declarerId) : null;
  const title = declarer
    ? t("entry.declarerTitle", { name: shortenName(declarer.name) })
    : t(
        (
          {
            normal: "entry.noDeclarerTitle",
            ramsch: "skat.types.ramsch",
            passed: "round.passedIn",
          } as const
        )[kind],
      );

  function chooseDeclarer() {
    showPlayerSheet({
      title: t("entry.noDeclarerTitle"),
      playerIds: deal.seatIds,
      selectedId: declarer?.id ?? null,
      onSelect: (playerId) => dispatch({ type: "selectDeclarer", playerId }),
      otherOptions: [
        {
          label: t("skat.types.ramsch"),
          icon: "layers-outline",
          isSelected: kind === "ramsch",
          onSelect: () => dispatch({ type: "selectKind", kind: "ramsch" }),
        },
      ],
    });
  }

  return (
    <Touchable
      aria-label={`${title}, ${t("entry.switchDeclarer")}`}
      onPress={chooseDeclarer}
      style={styles.button}
    >
      {declarer && <PlayerAvatar player={declarer} size={26} />}
      <Text
        size="headline"
        weight="semibold"
        color="onRound"
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {title}
      </Text>
      <Icon name="chevron-down" size={16} color="onRound" />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    minHeight: theme.minTouchSize,
    flexDirection: "row",
    alignItems: "center",
    gap: theme.space(2),
  },
}));
