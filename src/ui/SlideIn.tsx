import { type ReactNode, useEffect } from "react";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const SLIDE_DISTANCE = 32;
const SHRINKING_STYLE = { flexShrink: 1 };

interface SlideInProps {
  children: ReactNode;
}

/** Slides its content up when it mounts. Reanimated skips the animation under Reduce Motion. */
export function SlideIn({ children }: SlideInProps) {
  const offset = useSharedValue(SLIDE_DISTANCE);
  useEffect(() => offset.set(withTiming(0, { duration: 160 })), [offset]);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View style={[SHRINKING_STYLE, slideStyle]}>{children}</Animated.View>;
}
