import { Alert } from "react-native";
import type { DialogService } from "../types";

export const dialogs: DialogService = {
  showDialog: ({ title, message, buttons }) =>
    new Promise((resolve) => {
      const alertButtons = buttons.map(({ label, value, style }) => ({
        text: label,
        style,
        onPress: () => resolve(value),
      }));
      // On Android, the back button or a tap outside dismisses the dialog.
      Alert.alert(title, message, alertButtons, {
        cancelable: true,
        onDismiss: () => resolve(null),
      });
    }),
};
