import { memo } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { ColorName } from "@/theme/themes";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export const IconButton = memo(function IconButton({
  icon,
  label,
  color,
  size = 24,
  isDisabled,
  onPress,
  style,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
});

const styles = StyleSheet.create((theme) => ({
  button: {
    width: theme.minTouchSize,
    height: theme.minTouchSize,
    alignItems: "center",
    justifyContent: "center",
  },
}));
