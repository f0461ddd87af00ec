import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "./Icon";
import type { SheetOption } from "./OptionSheet";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface OptionRowProps {
  option: SheetOption;
  onPress: () => void;
}

export function OptionRow({ option, onPress }: OptionRowProps) {
  const { label, description, icon, leading, isSelected, isDestructive } = option;
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-label={description ? `${label}, ${description}` : label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      {icon && <Icon name={icon} size={22} color={isDestructive ? "negative" : "primary"} />}
      {leading}
      <View style={styles.texts}>
        <Text
          weight={isSelected ? "semibold" : "regular"}
          color={isDestructive ? "negative" : "text"}
        >
          {label}
        </Text>
        {description && (
          <Text size="footnote" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {isSelected && <Icon name="checkmark" size={22} color="primary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: theme.space(3),
    paddingHorizontal: theme.space(5),
    paddingVertical: theme.space(2),
  },
  texts: { flex: 1, gap: 1 },
}));
