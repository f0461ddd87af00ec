import { getLocales } from "expo-localization";
import type { Services } from "../types";

export const locale: Services["locale"] = {
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
};
