import { memo } from "react";
import { useServices } from "@/contexts/ServicesContext";
import type { Player } from "@/lib/schema/player";
import type { ColorName } from "@/theme/themes";
import { Avatar } from "@/ui";

interface PlayerAvatarProps {
  player: Pick<Player, "name" | "photoUri" | "colorIndex">;
  size?: number;
  ringColor?: ColorName;
}

export const PlayerAvatar = memo(function PlayerAvatar({
  player,
  size = 32,
  ringColor,
}: PlayerAvatarProps) {
  const { photos } = useServices();
  return (
    <Avatar
      name={player.name}
      colorIndex={player.colorIndex ?? 0}
      imageUri={player.photoUri && photos.resolvePhotoUri(player.photoUri)}
      size={size}
      ringColor={ringColor}
    />
  );
});
