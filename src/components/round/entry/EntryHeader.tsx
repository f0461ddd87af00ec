import { getDefaultHeaderHeight } from "@react-navigation/elements";
import { memo } from "react";
import { View } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { EntryCloseButton } from "./EntryCloseButton";
import { EntryHeaderTitle, type EntryHeaderTitleProps } from "./EntryHeaderTitle";

/** As high as the stack's header, so that the banner below it stays in position. */
export const EntryHeader = memo(function EntryHeader(props: EntryHeaderTitleProps) {
  const topInset = useSafeAreaInsets().top;
  const height = getDefaultHeaderHeight(useSafeAreaFrame(), false, topInset);
  return (
    <View style={styles.header(height, topInset)}>
      <EntryCloseButton />
      <View style={styles.title}>
        <EntryHeaderTitle {...props} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  header: (height: number, topInset: number) => ({
    height,
    paddingTop: topInset,
    flexDirection: "row",
    alignItems: "center",
    backgroundColor: theme.colors.roundBackground,
  }),
  title: { flex: 1, alignItems: "center", marginRight: theme.minTouchSize },
}));
