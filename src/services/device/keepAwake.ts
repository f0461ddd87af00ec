import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import type { Services } from "../types";

const KEEP_AWAKE_TAG = "openRound";

/** Both calls reject on Android if the activity has been destroyed. */
export const keepAwake: Services["keepAwake"] = {
  activate() {
    activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(console.warn);
  },

  deactivate() {
    deactivateKeepAwake(KEEP_AWAKE_TAG).catch(console.warn);
  },
};
