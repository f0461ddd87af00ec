import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics";
import type { Services } from "../types";

export const haptics: Services["haptics"] = {
  playSelection() {
    selectionAsync().catch(console.warn);
  },

  playSuccess() {
    notificationAsync(NotificationFeedbackType.Success).catch(console.warn);
  },
};
