import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { PlayerAvatar } from "@/components/shared/PlayerAvatar";
import { formatDeclarerRecord } from "@/i18n/statisticsText";
import type { RoundPlayer } from "@/lib/players/roundPlayers";
import type { DeclarerRecord } from "@/lib/statistics/declarerRecord";
import { Row, Text } from "@/ui";
import { WonLostBar } from "./WonLostBar";

interface DeclarerRowProps {
  player: RoundPlayer;
  record: DeclarerRecord;
  maxGameCount: number;
}

export function DeclarerRow({ player, record, maxGameCount }: DeclarerRowProps) {
  const { t } = useTranslation();
  const recordText = formatDeclarerRecord(t, record);
  return (
    <Row accessible aria-label={`${player.name}, ${recordText}`} gap={3} style={styles.row}>
      <PlayerAvatar player={player} size={34} />
      <View style={styles.details}>
        <Row style={styles.texts}>
          <Text weight="semibold" numberOfLines={1} style={styles.text}>
            {player.name}
          </Text>
          <Text size="footnote" color="textSecondary" isNumeric style={styles.text}>
            {recordText}
          </Text>
        </Row>
        <WonLostBar record={record} maxGameCount={maxGameCount} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { paddingHorizontal: theme.space(3.5), paddingVertical: theme.space(3) },
  details: { flex: 1, gap: theme.space(1.5) },
  texts: { flexWrap: "wrap", justifyContent: "space-between", rowGap: 0 },
  text: { maxWidth: "100%" },
}));
