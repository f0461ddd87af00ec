import { useServices } from "@/contexts/ServicesContext";
import { useSavedSettings } from "@/contexts/SettingsContext";
import { useNotSavedToast } from "@/hooks/useNotSavedToast";
import type { Settings } from "@/lib/schema/settings";
import { type IconName, ListRow, useOptionSheet } from "@/ui";

type ChoiceSetting = "defaultMethod" | "theme" | "language";

interface ChoiceRowProps<Name extends ChoiceSetting> {
  name: Name;
  title: string;
  icon: IconName;
  values: readonly Settings[Name][];
  getLabel: (value: Settings[Name]) => string;
  getDescription?: (value: Settings[Name]) => string;
}

/** Shows a setting's value, and saves the one that is chosen in the option sheet. */
export function ChoiceRow<Name extends ChoiceSetting>(props: ChoiceRowProps<Name>) {
  const { name, title, icon, values, getLabel, getDescription } = props;
  const { haptics } = useServices();
  const { settings, updateSettings } = useSavedSettings();
  const showOptionSheet = useOptionSheet();
  const showNotSavedToast = useNotSavedToast();

  function saveValue(value: Settings[Name]) {
    haptics.playSelection();
    updateSettings({ [name]: value }).orTee(showNotSavedToast);
  }

  const options = values.map((value) => ({
    label: getLabel(value),
    description: getDescription?.(value),
    isSelected: value === settings[name],
    onSelect: () => saveValue(value),
  }));

  return (
    <ListRow
      icon={icon}
      title={title}
      value={getLabel(settings[name])}
      onPress={() => showOptionSheet({ title, options })}
    />
  );
}
