import { useEffect } from "react";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useUnistyles } from "react-native-unistyles";

const COVER_STYLE = { position: "absolute", inset: 0, pointerEvents: "none" } as const;

/** Tints its parent when it mounts, and fades out. Reanimated skips it under Reduce Motion. */
export function FadingHighlight() {
  const backgroundColor = useUnistyles().theme.colors.accent;
  const opacity = useSharedValue(0.4);
  useEffect(() => opacity.set(withTiming(0, { duration: 900 })), [opacity]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[COVER_STYLE, { backgroundColor }, fadeStyle]} />;
}
