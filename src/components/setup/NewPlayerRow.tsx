import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import type { SetupValues } from "@/hooks/new-round/useSetupForm";
import { useSetupSeats } from "@/hooks/new-round/useSetupSeats";
import { IconButton, Row, TextInput } from "@/ui";

/** Return creates the player and seats them, and the keyboard stays open for the next name. */
export function NewPlayerRow() {
  const { t } = useTranslation();
  const { control, clearErrors, getValues, setFocus } = useFormContext<SetupValues>();
  const { field } = useController({ control, name: "typedName" });
  const { seatTypedName } = useSetupSeats();

  function submitName() {
    if (getValues("typedName").trim() === "") setFocus("typedName");
    else seatTypedName();
  }

  return (
    <Row gap={1.5} style={styles.row}>
      <IconButton
        icon="add-circle"
        size={32}
        color="primary"
        label={t("setup.addTypedName")}
        onPress={submitName}
      />
      <TextInput
        ref={field.ref}
        variant="bare"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        blurOnSubmit={false}
        label={t("setup.nameLabel")}
        placeholder={t("setup.namePlaceholder")}
        value={field.value}
        onChangeText={(text) => {
          field.onChange(text);
          clearErrors("typedName");
        }}
        onSubmitEditing={submitName}
      />
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { minHeight: 48, paddingHorizontal: theme.space(2) },
}));
