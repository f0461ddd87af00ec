import { memo, useState } from "react";
import { Image, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { ColorName } from "@/theme/themes";
import { Text } from "./Text";

interface AvatarProps {
  name: string;
  colorIndex: number;
  imageUri: string | null;
  size: number;
  ringColor?: ColorName;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(([firstCharacter = ""]) => firstCharacter.toUpperCase()).join("");
}

/** Shows the initials if `imageUri` is null or fails to load. */
export const Avatar = memo(function Avatar({
  name,
  colorIndex,
  imageUri,
  size,
  ringColor,
}: AvatarProps) {
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View aria-hidden style={styles.circle(size, ringColor)}>
      <View style={styles.fill(colorIndex)}>
        {imageUri && imageUri !== failedUri ? (
          <Image
            testID="avatar-photo"
            source={{ uri: imageUri }}
            onError={() => setFailedUri(imageUri)}
            style={styles.image}
          />
        ) : (
          <Text
            size={Math.round(size * 0.4)}
            weight="bold"
            color="onPlayer"
            allowFontScaling={false}
          >
            {getInitials(name)}
          </Text>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  circle: (size: number, ringColor: ColorName | undefined) => ({
    width: size,
    height: size,
    overflow: "hidden",
    borderRadius: size / 2,
    borderWidth: ringColor ? 2 : 0,
    borderColor: ringColor && theme.colors[ringColor],
  }),
  fill: (colorIndex: number) => ({
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: theme.playerFills[colorIndex],
  }),
  image: { width: "100%", height: "100%" },
}));
