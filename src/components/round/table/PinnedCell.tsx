import type { ReactNode } from "react";
import Animated from "react-native-reanimated";
import { useTableLayout } from "./TableContext";

const ABOVE_SIBLINGS = { zIndex: 1 };

interface PinnedCellProps {
  children: ReactNode;
}

/** Keeps an opaque cell at the left edge while the table scrolls sideways. */
export function PinnedCell({ children }: PinnedCellProps) {
  const { pinnedStyle } = useTableLayout();
  if (!pinnedStyle) return children;
  return <Animated.View style={[ABOVE_SIBLINGS, pinnedStyle]}>{children}</Animated.View>;
}
