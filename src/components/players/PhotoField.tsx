import { type Control, useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { PlayerAvatar } from "@/components/shared/PlayerAvatar";
import { useServices } from "@/contexts/ServicesContext";
import type { PlayerFormValues } from "@/hooks/players/usePlayerForm";
import { usePendingTask } from "@/hooks/usePendingTask";
import type { PhotoSource } from "@/services/types";
import { Button, Icon, IconButton, Row, showToast } from "@/ui";

const AVATAR_SIZE = 128;

const SOURCE_ICONS = { camera: "camera-outline", gallery: "images-outline" } as const;

interface PhotoFieldProps {
  control: Control<PlayerFormValues>;
  colorIndex: number | undefined;
}

export function PhotoField({ control, colorIndex }: PhotoFieldProps) {
  const { t } = useTranslation();
  const { photos } = useServices();
  const { isPending, runTask } = usePendingTask();
  const name = useWatch({ control, name: "name" });
  const { value: photoUri, onChange } = useController({ control, name: "photoUri" }).field;

  async function pickPhoto(source: PhotoSource) {
    const result = await photos.pickPhoto(source);
    if (result.isErr()) {
      showToast({ message: t(`players.photo.${result.error.code}`), icon: SOURCE_ICONS[source] });
    } else if (result.value) {
      onChange(result.value);
    }
  }

  return (
    <View style={styles.field}>
      <View style={styles.avatar}>
        <PlayerAvatar player={{ name, photoUri, colorIndex }} size={AVATAR_SIZE} />
        {!photoUri && name.trim() === "" && (
          <View style={styles.silhouette}>
            <Icon name="person" size={56} color="onPlayer" />
          </View>
        )}
        {photoUri && (
          <IconButton
            icon="trash-outline"
            size={20}
            color="negative"
            label={t("players.photo.remove")}
            onPress={() => onChange(null)}
            style={styles.removeButton}
          />
        )}
      </View>
      <Row style={styles.sources}>
        {(["camera", "gallery"] as const).map((source) => (
          <Button
            key={source}
            variant="outlined"
            icon={SOURCE_ICONS[source]}
            label={t(`players.photo.${source}`)}
            isDisabled={isPending}
            onPress={() => runTask(() => pickPhoto(source))}
            style={styles.sourceButton}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { gap: theme.space(6) },
  avatar: { alignSelf: "center" },
  silhouette: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
  removeButton: {
    position: "absolute",
    right: -theme.space(2),
    bottom: -theme.space(1),
    borderRadius: theme.radius.pill,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  sources: { alignItems: "stretch" },
  sourceButton: { flex: 1 },
}));
