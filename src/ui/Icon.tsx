import { Ionicons, type IoniconsIconName } from "@react-native-vector-icons/ionicons/static";
import { memo } from "react";
import { useUnistyles } from "react-native-unistyles";
import type { ColorName } from "@/theme/themes";

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the surrounding control carries the accessibility label. */
export const Icon = memo(function Icon({ name, size = 20, color = "text" }: IconProps) {
  const { theme } = useUnistyles();
  return <Ionicons name={name} size={size} color={theme.colors[color]} aria-hidden />;
});
