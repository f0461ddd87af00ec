import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useOpenRound } from "@/contexts/RoundContext";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { GameHistory } from "./games/GameHistory";
import { FinalRanking } from "./list/FinalRanking";
import { TileGrid } from "./list/TileGrid";
import { ScoreTable } from "./table/ScoreTable";

export const SCORE_TABS = ["list", "table", "games"] as const;

export type ScoreTab = (typeof SCORE_TABS)[number];

const SCREEN_MARGIN = 16;
/** The header, banner, tabs and footer. It sizes the first frame, before the area is measured. */
const ESTIMATED_CHROME_HEIGHT = 320;

interface ScoresViewProps {
  tab: ScoreTab;
}

/** Fills the space between the sub-tabs and the footer with the selected view. */
export function ScoresView({ tab }: ScoresViewProps) {
  const { status } = useOpenRound();
  const window = useWindowDimensions();
  const { size, onLayout } = useLayoutSize({
    width: window.width - 2 * SCREEN_MARGIN,
    height: window.height - ESTIMATED_CHROME_HEIGHT,
  });
  return (
    <View onLayout={(event) => tab !== "games" && onLayout(event)} style={styles.area}>
      {tab === "list" && (status === "finished" ? <FinalRanking /> : <TileGrid area={size} />)}
      {tab === "table" && <ScoreTable area={size} />}
      {tab === "games" && <GameHistory />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  area: { flex: 1, overflow: "hidden", marginTop: theme.space(3), marginHorizontal: SCREEN_MARGIN },
}));
