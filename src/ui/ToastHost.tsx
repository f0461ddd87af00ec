import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { ToastView } from "./ToastView";

/** Clears the tallest footer, so that a toast never covers the main action. */
const FOOTER_CLEARANCE = 84;

const toastConfig: ToastConfig = {
  message: ({ props, isVisible }) => (isVisible ? <ToastView content={props} /> : null),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast config={toastConfig} position="bottom" bottomOffset={insets.bottom + FOOTER_CLEARANCE} />
  );
}
