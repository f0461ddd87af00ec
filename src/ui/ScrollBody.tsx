import { type ReactNode, useEffect, useRef } from "react";
import { ScrollView } from "react-native";
import { StyleSheet } from "react-native-unistyles";

interface ScrollBodyProps {
  children: ReactNode;
  /** The distance between children, in spacing steps. */
  gap?: number;
  /** Keeps the end of the content in view when the keyboard opens or the content grows. */
  isPinnedToEnd?: boolean;
  /** A new value scrolls back to the top. */
  scrollResetKey?: object;
}

/** The scrolling content of a screen, with the screen margin. */
export function ScrollBody({
  children,
  gap = 4,
  isPinnedToEnd = false,
  scrollResetKey,
}: ScrollBodyProps) {
  const scrollView = useRef<ScrollView>(null);
  const scrollToEnd = isPinnedToEnd ? () => scrollView.current?.scrollToEnd() : undefined;

  useEffect(() => {
    if (scrollResetKey) scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <ScrollView
      ref={scrollView}
      onLayout={scrollToEnd}
      onContentSizeChange={scrollToEnd}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content(gap)}
    >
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
