import { useTranslation } from "react-i18next";
import { PhotoField } from "@/components/players/PhotoField";
import { usePlayerForm } from "@/hooks/players/usePlayerForm";
import type { RootScreenProps } from "@/navigators/paramLists";
import { Button, FormField, Screen, ScrollBody } from "@/ui";

export function PlayerEditorScreen({ route }: RootScreenProps<"PlayerEditor">) {
  const { t } = useTranslation();
  const playerId = route.params?.playerId;
  const form = usePlayerForm(playerId);
  return (
    <Screen
      footer={
        <Button
          label={t("common.save")}
          isPending={form.isSaving}
          isDisabled={form.isDeleting}
          onPress={form.submitForm}
        />
      }
    >
      <ScrollBody gap={6} isPinnedToEnd>
        <PhotoField control={form.control} colorIndex={form.colorIndex} />
        <FormField
          control={form.control}
          name="name"
          rules={{ validate: form.validateName }}
          label={t("players.name")}
          autoFocus={playerId === undefined}
          autoCapitalize="words"
          returnKeyType="done"
          onSubmitEditing={() => form.submitForm()}
        />
        {playerId !== undefined && (
          <Button
            variant="plainDanger"
            icon="trash-outline"
            label={t("players.deletePlayer")}
            isPending={form.isDeleting}
            isDisabled={form.isSaving}
            onPress={form.deletePlayer}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
