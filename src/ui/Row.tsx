import type { ReactNode } from "react";
import { type StyleProp, View, type ViewProps, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";

interface RowProps extends Omit<ViewProps, "style"> {
  /** In spacing steps. */
  gap?: number;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Lays its children out horizontally, centred on the cross axis. */
export function Row({ gap = 2, style, ...props }: RowProps) {
  return <View {...props} style={[styles.row(gap), style]} />;
}

const styles = StyleSheet.create((theme) => ({
  row: (gap: number) => ({ flexDirection: "row", alignItems: "center", gap: theme.space(gap) }),
}));
