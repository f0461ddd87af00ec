import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { parseWholeNumber } from "@/lib/entry/parseWholeNumber";
import { MAX_LIST_LENGTH } from "@/lib/schema/round";
import { ChipGroup, ListRow, TextInput } from "@/ui";

const USUAL_LENGTHS = [18, 24, 36, 48];

interface ListLengthFieldProps {
  listLength: number | null;
  onChange: (listLength: number | null) => void;
}

export function ListLengthField({ listLength, onChange }: ListLengthFieldProps) {
  const { t } = useTranslation();
  const label = t("setup.houseRules.listLength");
  return (
    <View>
      <ListRow
        title={label}
        subtitle={t("setup.houseRules.listLengthDescription")}
        trailing={
          <TextInput
            variant="number"
            inputMode="numeric"
            maxLength={`${MAX_LIST_LENGTH}`.length}
            label={label}
            placeholder="–"
            value={`${listLength ?? ""}`}
            onChangeText={(text) => onChange(parseWholeNumber(text) || null)}
          />
        }
      />
      <View style={styles.shortcuts}>
        <ChipGroup<number | null>
          label={label}
          options={[
            { value: null, label: t("setup.houseRules.openEnded") },
            ...USUAL_LENGTHS.map((value) => ({ value, label: `${value}` })),
          ]}
          selectedValue={listLength}
          onSelect={onChange}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  shortcuts: { paddingHorizontal: theme.space(3.5), paddingBottom: theme.space(3.5) },
}));
