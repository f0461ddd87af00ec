import { fireEvent, screen } from "@testing-library/react-native";
import { press, waitUntilSettled } from "./renderApp";

export function getPlayerRow(name) {
  return screen.getByRole("button", { name: new RegExp(`^${name}, `) });
}

/** Long-presses a row of the Players tab and selects `optionLabel`. */
export async function selectPlayerOption(name, optionLabel) {
  await press("Players");
  fireEvent(getPlayerRow(name), "longPress");
  await waitUntilSettled();
  await press(optionLabel);
}

export async function openNewPlayerEditor() {
  await press("Players");
  await press("Add player");
}

export async function readPlayers(app) {
  return (await app.services.store.getPlayers())._unsafeUnwrap();
}
