import { type ReactNode, useEffect } from "react";
import { Keyboard, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { ToastClearanceContext } from "./ToastProvider";
import { hideToast } from "./toast";

const SLIDE_DISTANCE = 24;
const FILL_STYLE = { flex: 1 };
const ignoreClearance = () => {};

interface OverlayProps {
  isVisible: boolean;
  /** The full-screen layer. It stays mounted while it is hidden. */
  content: ReactNode;
  /** What the layer covers. */
  children: ReactNode;
}

/** A modal layer that opens and closes without mounting or unmounting anything. */
export function Overlay({ isVisible, content, children }: OverlayProps) {
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    if (!isVisible) return;
    hideToast();
    offset.set(withTiming(0, { duration: 140 }));
    return () => {
      Keyboard.dismiss();
      offset.set(SLIDE_DISTANCE);
    };
  }, [isVisible, offset]);

  return (
    <>
      <View aria-hidden={isVisible} style={styles.covered}>
        {children}
      </View>
      <View style={[styles.layer, !isVisible && styles.hidden]}>
        <Animated.View style={[FILL_STYLE, slideStyle]}>
          <ToastClearanceContext value={ignoreClearance}>{content}</ToastClearanceContext>
        </Animated.View>
      </View>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  covered: { flex: 1 },
  layer: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: "hidden",
    backgroundColor: theme.colors.roundBackground,
  },
  hidden: { display: "none" },
}));
