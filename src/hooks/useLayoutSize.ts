import { useCallback, useState } from "react";
import type { LayoutChangeEvent } from "react-native";

export interface Size {
  width: number;
  height: number;
}

/** Tracks a view's size. A hidden view reports 0 × 0, which keeps the last size. */
export function useLayoutSize(initialSize: Size) {
  const [size, setSize] = useState(initialSize);
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const { width, height } = layout;
    if (width === 0) return;
    setSize((last) => (last.width === width && last.height === height ? last : { width, height }));
  }, []);
  return { size, onLayout };
}
