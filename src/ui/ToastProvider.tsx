import { createContext, type ReactNode, useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { ToastView } from "./ToastView";

const TOAST_MARGIN = 4;

/** Receives the height of the focused screen's footer, which a toast must not cover. */
export const ToastClearanceContext = createContext<(height: number) => void>(() => {});

interface ToastProviderProps {
  children: ReactNode;
}

export function ToastProvider({ children }: ToastProviderProps) {
  const insets = useSafeAreaInsets();
  const [clearance, setClearance] = useState(0);
  // `bottomOffset` is fixed when a toast is shown, but the footer can change while it is visible.
  const toastConfig: ToastConfig = {
    message: ({ props, isVisible }) =>
      isVisible && <ToastView content={props} clearance={clearance} />,
  };
  return (
    <>
      <ToastClearanceContext value={setClearance}>{children}</ToastClearanceContext>
      <Toast config={toastConfig} position="bottom" bottomOffset={insets.bottom + TOAST_MARGIN} />
    </>
  );
}
