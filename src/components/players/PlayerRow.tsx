import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { PlayerAvatar } from "@/components/shared/PlayerAvatar";
import { usePlayerDeletion } from "@/hooks/players/usePlayerDeletion";
import type { Player } from "@/lib/schema/player";
import { ListRow, type SheetOption, useOptionSheet } from "@/ui";

interface PlayerRowProps {
  player: Player;
  /** Null while it is unknown. */
  roundCount: number | null;
}

export function PlayerRow({ player, roundCount }: PlayerRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showOptionSheet = useOptionSheet();
  const confirmAndDeletePlayer = usePlayerDeletion();

  const options: SheetOption[] = [
    {
      label: t("players.editPlayer"),
      icon: "create-outline",
      onSelect: () => navigation.navigate("PlayerEditor", { playerId: player.id }),
    },
    {
      label: t("players.deletePlayer"),
      icon: "trash-outline",
      isDestructive: true,
      onSelect: () => confirmAndDeletePlayer(player),
    },
  ];

  function formatRoundCount(count: number): string {
    return count === 0 ? t("players.noRounds") : t("common.roundCount", { count });
  }

  return (
    <ListRow
      isName
      title={player.name}
      subtitle={roundCount === null ? undefined : formatRoundCount(roundCount)}
      leading={<PlayerAvatar player={player} size={46} />}
      onPress={() => navigation.navigate("PlayerStatistics", { playerId: player.id })}
      onLongPress={() => showOptionSheet({ title: player.name, options })}
      accessibilityActions={options.map(({ label }) => ({ name: label, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        options.find(({ label }) => label === nativeEvent.actionName)?.onSelect()
      }
    />
  );
}
