import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "./Text";

interface SectionProps {
  title?: string;
  /** An explanation below the content. */
  note?: string;
  children?: ReactNode;
}

export function Section({ title, note, children }: SectionProps) {
  return (
    <View style={styles.section}>
      {title && (
        <Text
          role="heading"
          size="footnote"
          weight="semibold"
          color="textSecondary"
          style={styles.text}
        >
          {title}
        </Text>
      )}
      {children}
      {note && (
        <Text size="footnote" color="textSecondary" style={styles.text}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  section: { gap: theme.space(1.5) },
  text: { paddingHorizontal: theme.space(1) },
}));
