import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { createStore } from "../store/createStore";
import type { Services } from "../types";
import { appearance } from "./appearance";
import { dialogs } from "./dialogs";
import { files } from "./files";
import { haptics } from "./haptics";
import { imageCapture } from "./imageCapture";
import { keepAwake } from "./keepAwake";
import { locale } from "./locale";
import { photos } from "./photos";
import { sharing } from "./sharing";

export const deviceServices: Services = {
  store: createStore(AsyncStorage),
  photos,
  files,
  sharing,
  imageCapture,
  dialogs,
  haptics,
  keepAwake,
  locale,
  appearance,
  ids: { createId: randomUUID },
  clock: { getTimestamp: () => new Date().toISOString() },
  appVersion: Constants.expoConfig?.version ?? "",
};
