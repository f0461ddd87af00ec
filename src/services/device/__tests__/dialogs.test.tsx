import { Alert } from "react-native";
import { dialogs } from "../dialogs";

function showDeleteDialog() {
  const alert = jest.spyOn(Alert, "alert").mockImplementation();
  const answer = dialogs.showDialog({
    title: "Delete round?",
    message: "This cannot be undone.",
    buttons: [
      { label: "Cancel", value: false, style: "cancel" },
      { label: "Delete", value: true, style: "destructive" },
    ],
  });
  const [title, message, buttons, options] = alert.mock.lastCall;
  return { answer, title, message, buttons, options };
}

test("shows the title, the message and the buttons in order", () => {
  expect(showDeleteDialog()).toMatchObject({
    title: "Delete round?",
    message: "This cannot be undone.",
    buttons: [
      { text: "Cancel", style: "cancel" },
      { text: "Delete", style: "destructive" },
    ],
  });
});

test("resolves to the value of the pressed button", async () => {
  const { answer, buttons } = showDeleteDialog();

  buttons[1].onPress();

  expect(await answer).toBe(true);
});

test("can be dismissed, and then resolves to null", async () => {
  const { answer, options } = showDeleteDialog();

  options.onDismiss();

  expect(options.cancelable).toBe(true);
  expect(await answer).toBeNull();
});
