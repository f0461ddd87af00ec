import { useTranslation } from "react-i18next";
import Svg, { G, Path, Rect, Text } from "react-native-svg";
import { SUIT_PATHS } from "@/components/shared/suitPaths";
import { lightTheme } from "@/theme/themes";

const JACKS = [
  { suit: "diamonds", angle: -27 },
  { suit: "hearts", angle: -9 },
  { suit: "spades", angle: 9 },
  { suit: "clubs", angle: 27 },
] as const;

/** The four Jacks. Playing cards are light in both themes. */
export function JackFan() {
  const { t } = useTranslation();
  const { colors, fonts } = lightTheme;
  return (
    <Svg width={260} height={180} viewBox="-130 -12 260 180" aria-hidden>
      {JACKS.map(({ suit, angle }) => (
        <G key={suit} transform={`rotate(${angle} 0 185)`}>
          <Rect x={-45} y={0} width={89} height={125} rx={12} fill={colors.text} opacity={0.06} />
          <Rect
            x={-43}
            y={0}
            width={86}
            height={122}
            rx={10}
            fill={colors.surface}
            stroke={colors.border}
          />
          <Text
            x={-27}
            y={24}
            fontSize={20}
            fontFamily={fonts.serif}
            textAnchor="middle"
            fill={colors[suit]}
          >
            {t("roundList.jackLetter")}
          </Text>
          <Path d={SUIT_PATHS[suit]} fill={colors[suit]} transform="translate(-34 30) scale(0.6)" />
          <Path d={SUIT_PATHS[suit]} fill={colors[suit]} transform="translate(-17 50) scale(1.6)" />
        </G>
      ))}
    </Svg>
  );
}
