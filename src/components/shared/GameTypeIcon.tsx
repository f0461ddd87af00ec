import { memo } from "react";
import Svg, { Path } from "react-native-svg";
import { useUnistyles } from "react-native-unistyles";
import type { GameType } from "@/lib/schema/game";
import { isNullGame, isTrumpGame } from "@/lib/scoring/gameValue";
import type { ColorName } from "@/theme/themes";
import { Icon } from "@/ui";
import { SUIT_PATHS } from "./suitPaths";

interface GameTypeIconProps {
  type: GameType;
  size: number;
  /** Defaults to the suit's tournament colour. */
  color?: ColorName;
}

export const GameTypeIcon = memo(function GameTypeIcon({ type, size, color }: GameTypeIconProps) {
  const { colors } = useUnistyles().theme;
  if (type === "ramsch" || type === "passed") {
    const name = type === "ramsch" ? "layers" : "play-skip-forward";
    return <Icon name={name} size={size} color={color ?? "textSecondary"} />;
  }
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      {isTrumpGame(type) && <Path d={SUIT_PATHS[type]} fill={colors[color ?? type]} />}
      {isNullGame(type) && (
        <Path
          d="M12 3c4 0 6 3.5 6 9s-2 9-6 9-6-3.5-6-9 2-9 6-9Z"
          fill="none"
          stroke={colors[color ?? "textSecondary"]}
          strokeWidth={3.5}
        />
      )}
    </Svg>
  );
});
