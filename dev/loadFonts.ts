import ionicons from "@react-native-vector-icons/ionicons/fonts/Ionicons.ttf";
import { loadAsync } from "expo-font";
import frauncesBold from "../assets/fonts/Fraunces-Bold.ttf";
import interBold from "../assets/fonts/Inter-Bold.ttf";
import interRegular from "../assets/fonts/Inter-Regular.ttf";
import interSemiBold from "../assets/fonts/Inter-SemiBold.ttf";

/** Loads the fonts that a phone build embeds, under the same family names. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    "Fraunces-Bold": frauncesBold,
    "Inter-Bold": interBold,
    "Inter-Regular": interRegular,
    "Inter-SemiBold": interSemiBold,
    Ionicons: ionicons,
  });
}
