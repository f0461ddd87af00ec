import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Footer } from "./Footer";
import { Row } from "./Row";
import { Text } from "./Text";

/** Without the bottom inset. */
export const TAB_BAR_HEIGHT = 56;

interface TabScreenProps {
  title: string;
  /** An icon button beside the title. */
  action?: ReactNode;
  children: ReactNode;
  footer?: ReactNode;
}

/** The frame of a screen in the bottom tabs, with a large title. */
export function TabScreen({ title, action, children, footer }: TabScreenProps) {
  return (
    <View style={styles.screen}>
      <Row style={styles.header}>
        <Text
          role="heading"
          size="largeTitle"
          weight="serif"
          maxFontSizeMultiplier={1.2}
          style={styles.fill}
        >
          {title}
        </Text>
        {action}
      </Row>
      <View style={styles.fill}>{children}</View>
      <Footer tabBarHeight={TAB_BAR_HEIGHT}>{footer}</Footer>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  screen: { flex: 1, paddingTop: runtime.insets.top, backgroundColor: theme.colors.background },
  header: {
    minHeight: 64,
    paddingTop: theme.space(3),
    paddingLeft: theme.space(5),
    paddingRight: theme.space(3),
  },
  fill: { flex: 1 },
}));
