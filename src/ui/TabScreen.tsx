import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Row } from "./Row";
import { Text } from "./Text";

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
      {footer && <View style={styles.footer}>{footer}</View>}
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
  footer: { paddingHorizontal: theme.space(4), paddingVertical: theme.space(3) },
}));
