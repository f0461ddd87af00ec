import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text, Touchable } from "@/ui";
import { PinnedCell } from "./PinnedCell";
import { useTableLayout } from "./TableContext";

export const TABLE_HEADER_HEIGHT = 46;

interface TableHeaderProps {
  onPressPlayer: (playerId: string) => void;
}

export function TableHeader({ onPressPlayer }: TableHeaderProps) {
  const { t } = useTranslation();
  const { metrics, roundPlayers } = useTableLayout();

  function renderLabel(label: string) {
    return (
      <Text
        size={metrics.smallFontSize}
        weight="semibold"
        align="center"
        numberOfLines={1}
        allowFontScaling={false}
      >
        {label}
      </Text>
    );
  }

  return (
    <View style={styles.header}>
      <PinnedCell>
        <View style={styles.cell(metrics.numberWidth)}>{renderLabel(t("skat.sheet.number"))}</View>
      </PinnedCell>
      <View style={styles.cell(metrics.gameWidth)}>{renderLabel(t("skat.sheet.game"))}</View>
      <View style={styles.cell(metrics.valueWidth)}>{renderLabel(t("skat.sheet.value"))}</View>
      {roundPlayers.players.map(({ id, name, colorIndex }) => (
        <Touchable
          key={id}
          aria-label={t("round.enterGameFor", { name })}
          onPress={() => onPressPlayer(id)}
          style={styles.cell(metrics.playerWidth)}
        >
          {renderLabel(name)}
          <View style={styles.colorBar(colorIndex)} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    height: TABLE_HEADER_HEIGHT,
    flexDirection: "row",
    borderBottomWidth: 2,
    borderColor: theme.colors.text,
  },
  cell: (width: number) => ({
    width,
    height: theme.minTouchSize,
    justifyContent: "center",
    paddingHorizontal: 2,
    borderRightWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  }),
  colorBar: (colorIndex: number) => ({
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    height: 4,
    backgroundColor: theme.playerFills[colorIndex],
  }),
}));
