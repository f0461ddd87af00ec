import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";
import type { IconName } from "./Icon";

export interface ToastContent {
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Keeps the toast until it is dismissed or replaced. */
  isPersistent?: boolean;
}

export function showToast(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(content.message);
  Toast.show({
    type: "message",
    props: content,
    autoHide: !content.isPersistent,
    visibilityTime: content.action ? 7000 : 5000,
  });
}

export function hideToast(): void {
  Toast.hide();
}
