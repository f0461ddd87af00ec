import { HeaderHeightContext } from "@react-navigation/elements";
import { type ReactNode, useContext } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { ColorName } from "@/theme/themes";
import { Footer } from "./Footer";

interface ScreenProps {
  children: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  background?: ColorName;
  /** Gives the footer its own surface and a top border. */
  hasFooterSurface?: boolean;
}

/** The frame of a screen in a stack navigator. It keeps clear of the keyboard and the home bar. */
export function Screen({
  children,
  footer,
  background = "background",
  hasFooterSurface = false,
}: ScreenProps) {
  const headerHeight = useContext(HeaderHeightContext);
  return (
    <View style={styles.screen(hasFooterSurface ? "surface" : background)}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
        style={styles.content(background)}
      >
        <View style={styles.body}>{children}</View>
        {footer && <Footer hasSurface={hasFooterSurface}>{footer}</Footer>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  screen: (color: ColorName) => ({
    flex: 1,
    paddingBottom: runtime.insets.bottom,
    backgroundColor: theme.colors[color],
  }),
  content: (color: ColorName) => ({ flex: 1, backgroundColor: theme.colors[color] }),
  body: { flex: 1 },
}));
