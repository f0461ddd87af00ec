import { StyleSheet } from "react-native-unistyles";

export const rowStyles = StyleSheet.create((theme) => ({
  row: (height: number, hasHeavyLine: boolean) => ({
    height,
    flexDirection: "row",
    overflow: "hidden",
    borderBottomWidth: hasHeavyLine ? 2 : 1,
    borderColor: hasHeavyLine ? theme.colors.textSecondary : theme.colors.border,
  }),
  gameCell: (width: number) => ({
    width,
    flexDirection: "row",
    alignItems: "center",
    gap: 3,
    paddingLeft: theme.space(1.5),
    paddingRight: 2,
    borderRightWidth: 1,
    borderColor: theme.colors.border,
  }),
  gameText: (lineHeight: number) => ({ flex: 1, lineHeight }),
}));
