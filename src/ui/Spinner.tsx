import { ActivityIndicator } from "react-native";
import { useUnistyles } from "react-native-unistyles";
import type { ColorName } from "@/theme/themes";

interface SpinnerProps {
  label: string;
  color?: ColorName;
  size?: "small" | "large";
}

export function Spinner({ label, color = "primary", size = "small" }: SpinnerProps) {
  const { theme } = useUnistyles();
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      // The native control ignores `aria-label`.
      accessibilityLabel={label}
      color={theme.colors[color]}
      size={size}
    />
  );
}
