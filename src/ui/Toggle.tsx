import { Switch } from "react-native";
import { useUnistyles } from "react-native-unistyles";

interface ToggleProps {
  /** The accessibility label. */
  label: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ label, isOn, isDisabled, onChange }: ToggleProps) {
  const { colors } = useUnistyles().theme;
  return (
    <Switch
      // The native control ignores `aria-label`.
      accessibilityLabel={label}
      value={isOn}
      disabled={isDisabled}
      onValueChange={onChange}
      trackColor={{ false: colors.switchTrack, true: colors.primary }}
      thumbColor={colors.onPlayer}
      ios_backgroundColor={colors.switchTrack}
    />
  );
}
