import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { StyleSheet } from "react-native-unistyles";

interface ScrollBodyProps {
  children: ReactNode;
  /** The distance between children, in spacing steps. */
  gap?: number;
}

/** The scrolling content of a screen, with the screen margin. */
export function ScrollBody({ children, gap = 4 }: ScrollBodyProps) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content(gap)}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: (gap: number) => ({
    flexGrow: 1,
    gap: theme.space(gap),
    paddingHorizontal: theme.space(4),
    paddingVertical: theme.space(3),
  }),
}));
