import { type ReactNode, useLayoutEffect } from "react";
import { Keyboard, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { ToastClearanceContext } from "./ToastProvider";
import { hideToast } from "./toast";

const SLIDE_DISTANCE = 12;
const LAYER_STYLE = { position: "absolute", inset: 0 } as const;
const ignoreClearance = () => {};

interface OverlayProps {
  isVisible: boolean;
  /** The full-screen layer. While it is hidden, it stays mounted and laid out above the screen. */
  content: ReactNode;
  /** What the layer covers. */
  children: ReactNode;
}

/** A modal layer that opens and closes without mounting or laying out anything. */
export function Overlay({ isVisible, content, children }: OverlayProps) {
  const { height } = useWindowDimensions();
  const visibility = useSharedValue(0);
  const offset = useSharedValue(0);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: visibility.get() ? offset.get() : -2 * height }],
  }));

  useLayoutEffect(() => {
    if (!isVisible) return;
    hideToast();
    visibility.set(1);
    offset.set(SLIDE_DISTANCE);
    offset.set(withTiming(0, { duration: 140 }));
    return () => {
      Keyboard.dismiss();
      visibility.set(0);
    };
  }, [isVisible, visibility, offset]);

  return (
    <>
      {/* Without `collapsable`, a change of `aria-hidden` would re-parent the native views inside. */}
      <View collapsable={false} aria-hidden={isVisible} style={styles.covered}>
        {children}
      </View>
      <Animated.View testID="overlay" aria-hidden={!isVisible} style={[LAYER_STYLE, positionStyle]}>
        <ToastClearanceContext value={ignoreClearance}>{content}</ToastClearanceContext>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  covered: { flex: 1 },
});
