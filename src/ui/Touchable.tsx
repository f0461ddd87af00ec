import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";

interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` that has a role and shows its pressed state. */
export function Touchable({ style, role = "button", ...props }: TouchableProps) {
  return (
    <Pressable role={role} {...props} style={({ pressed }) => [style, pressed && styles.pressed]} />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
