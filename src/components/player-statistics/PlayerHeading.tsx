import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { PlayerAvatar } from "@/components/shared/PlayerAvatar";
import type { Player } from "@/lib/schema/player";
import { Text } from "@/ui";

interface PlayerHeadingProps {
  player: Player;
}

export function PlayerHeading({ player }: PlayerHeadingProps) {
  return (
    <View style={styles.heading}>
      <PlayerAvatar player={player} size={104} />
      <Text role="heading" size="display" weight="serif" align="center" style={styles.name}>
        {player.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  heading: { alignItems: "center", gap: theme.space(3) },
  name: { alignSelf: "stretch" },
}));
