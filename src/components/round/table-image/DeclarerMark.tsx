import { Circle } from "react-native-svg";
import { lightTheme } from "@/theme/themes";

interface DeclarerMarkProps {
  x: number;
  y: number;
}

/** Identifies the declarer, whose running score does not change under every method. */
export function DeclarerMark({ x, y }: DeclarerMarkProps) {
  return <Circle cx={x} cy={y} r={2.5} fill={lightTheme.colors.textSecondary} />;
}
