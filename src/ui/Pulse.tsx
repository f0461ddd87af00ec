import { type ReactNode, useEffect, useRef } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

interface PulseProps {
  /** A change of this value starts the animation. */
  value: number | string;
  children: ReactNode;
}

/** Briefly enlarges its content. Reanimated skips the animation under Reduce Motion. */
export function Pulse({ value, children }: PulseProps) {
  const scale = useSharedValue(1);
  const previousValue = useRef(value);

  useEffect(() => {
    if (previousValue.current === value) return;
    previousValue.current = value;
    scale.set(withSequence(withTiming(1.08, { duration: 160 }), withTiming(1, { duration: 220 })));
  }, [value, scale]);

  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
