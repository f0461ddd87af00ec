import { fireEvent, screen } from "@testing-library/react-native";
import { pressControl, waitUntilSettled } from "./renderApp";

export function getPlayerRow(name) {
  return screen.getByRole("button", { name: new RegExp(`^${name}, `) });
}

/** Long-presses a row of the Players tab and selects `optionLabel`. */
export async function selectPlayerOption(name, optionLabel) {
  await pressControl("Players");
  fireEvent(getPlayerRow(name), "longPress");
  await waitUntilSettled();
  await pressControl(optionLabel);
}

export async function openNewPlayerEditor() {
  await pressControl("Players");
  await pressControl("Add player");
}

export async function readPlayers(app) {
  return (await app.services.store.getPlayers())._unsafeUnwrap();
}
