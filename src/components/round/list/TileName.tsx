import { memo } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Icon, Row, Text } from "@/ui";
import { TILE_COLORS, type TileModel } from "./tileModel";

interface TileNameProps {
  state: TileModel["state"];
  isLeader: boolean;
  name: string;
  isLarge: boolean;
  maxLineCount?: number;
}

export const TileName = memo(function TileName({
  state,
  isLeader,
  name,
  isLarge,
  maxLineCount = 1,
}: TileNameProps) {
  const colors = TILE_COLORS[state];
  return (
    <Row gap={1.5} style={styles.shrinking}>
      <Text
        size={isLarge ? "display" : "headline"}
        weight="semibold"
        color={colors.text}
        numberOfLines={maxLineCount}
        allowFontScaling={false}
        style={styles.shrinking}
      >
        {name}
      </Text>
      {isLeader && <Icon name="trophy" size={isLarge ? 18 : 14} color={colors.trophy} />}
    </Row>
  );
});

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
});
