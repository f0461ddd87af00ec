import { Text } from "react-native-svg";
import { type ColorName, lightTheme } from "@/theme/themes";
import { FONT_SIZE } from "./imageLayout";

/** On iOS, SVG text selects a family's face by its weight, whatever `fontFamily` names. */
const FONT_WEIGHTS = { regular: "400", semibold: "600", bold: "700", serif: "700" } as const;
/** Half of Inter's cap height, in em. */
const BASELINE_OFFSET = 0.36;

interface ImageTextProps {
  children: string;
  x: number;
  /** The middle of the line. */
  y: number;
  anchor?: "start" | "middle" | "end";
  size?: number;
  weight?: keyof typeof FONT_WEIGHTS;
  color?: ColorName;
  /** Writes the text upwards from `x`, `y`. */
  isRotated?: boolean;
}

export function ImageText({
  children,
  x,
  y,
  anchor = "start",
  size = FONT_SIZE,
  weight = "regular",
  color = "text",
  isRotated = false,
}: ImageTextProps) {
  if (children === "") return null;
  return (
    <Text
      x={x}
      y={y + BASELINE_OFFSET * size}
      transform={isRotated ? `rotate(-90 ${x} ${y})` : undefined}
      textAnchor={anchor}
      fontSize={size}
      fontFamily={lightTheme.fonts[weight]}
      fontWeight={FONT_WEIGHTS[weight]}
      fill={lightTheme.colors[color]}
    >
      {children}
    </Text>
  );
}
