import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { PlayerAvatar } from "@/components/shared/PlayerAvatar";
import { useSavedPlayers } from "@/contexts/PlayersContext";
import type { Player } from "@/lib/schema/player";
import { Chip } from "@/ui";

interface UnseatedPlayerChipsProps {
  seatOrder: string[];
  onSelect: (player: Player) => void;
}

/** The saved players who are not in `seatOrder`. */
export function UnseatedPlayerChips({ seatOrder, onSelect }: UnseatedPlayerChipsProps) {
  const { t } = useTranslation();
  const unseated = useSavedPlayers().players.filter(({ id }) => !seatOrder.includes(id));
  if (unseated.length === 0) return null;
  return (
    <View style={styles.chips}>
      {unseated.map((player) => (
        <Chip
          key={player.id}
          role="button"
          label={player.name}
          accessibilityLabel={t("setup.seatPlayer", { name: player.name })}
          maxLineCount={1}
          leading={<PlayerAvatar player={player} size={22} />}
          onPress={() => onSelect(player)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: theme.space(1.5) },
  chip: { maxWidth: "100%", gap: theme.space(1.5), paddingHorizontal: theme.space(2) },
}));
