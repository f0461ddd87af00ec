import { memo } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { ColorName } from "@/theme/themes";
import { Text } from "./Text";

interface BadgeProps {
  label: string;
  isMuted?: boolean;
  fill?: ColorName;
  color?: ColorName;
}

export const Badge = memo(function Badge({
  label,
  isMuted = false,
  fill = isMuted ? "surfaceVariant" : "accent",
  color = isMuted ? "textSecondary" : "onAccent",
}: BadgeProps) {
  return (
    <View style={styles.badge(fill)}>
      <Text
        size="caption"
        weight="semibold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  badge: (fill: ColorName) => ({
    paddingHorizontal: theme.space(2),
    paddingVertical: 3,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors[fill],
  }),
}));
