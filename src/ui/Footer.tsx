import { useFocusEffect } from "@react-navigation/native";
import { type ReactNode, useCallback, useContext, useState } from "react";
import { type LayoutChangeEvent, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ToastClearanceContext } from "./ToastProvider";

interface FooterProps {
  children: ReactNode;
  hasSurface?: boolean;
  /** The height of a tab bar below the footer. */
  tabBarHeight?: number;
}

/** Holds a screen's main actions, and keeps toasts above them while the screen is focused. */
export function Footer({ children, hasSurface = false, tabBarHeight = 0 }: FooterProps) {
  const setToastClearance = useContext(ToastClearanceContext);
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(
      () => setToastClearance(height + tabBarHeight),
      [setToastClearance, height, tabBarHeight],
    ),
  );

  function measureHeight({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width > 0) setHeight(layout.height);
  }

  return (
    <View
      onLayout={measureHeight}
      style={[Boolean(children) && styles.footer, hasSurface && styles.surface]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  footer: {
    gap: theme.space(2),
    paddingHorizontal: theme.space(4),
    paddingTop: theme.space(2),
    paddingBottom: theme.space(3),
  },
  surface: {
    borderTopWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
}));
