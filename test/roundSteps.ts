import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
import { createStore } from "@/services/store/createStore";
import {
  openFirstRound,
  pressControl,
  pressElement,
  typeText,
  waitUntilSettled,
} from "./renderApp";

export const FOUR_NAMES = ["A", "B", "C", "D"];
export const FIVE_NAMES = [...FOUR_NAMES, "E"];

function getText(element) {
  return element.children
    .map((child) => (typeof child === "string" ? child : getText(child)))
    .join("");
}

/** Returns the totals on the List tab by player name. */
export function getShownTotals() {
  return Object.fromEntries(
    screen
      .getAllByTestId(/^total-/)
      .map((total) => [
        total.props.testID.replace("total-", ""),
        Number(getText(total).replace("−", "-")),
      ]),
  );
}

export function getBanner() {
  return within(screen.getByTestId("status-banner"));
}

/** Returns the names in the banner: the dealer, then the front, middle and back seat. */
export function getShownDeal() {
  return ["dealer", "front", "middle", "back"].map((seat) =>
    getText(within(screen.getByTestId(`next-${seat}`)).getAllByText(/./)[0]),
  );
}

export function getButton(name) {
  return screen.getByRole("button", { name });
}

export function pressTile(name) {
  return pressElement(screen.getByTestId(`tile-${name}`));
}

/** Presses the controls with the accessible `names`, in order. */
export async function pressInOrder(...names) {
  for (const name of names) await pressControl(name);
}

/** Opens Game entry for `declarerName`, and presses `names`. The last one saves the game. */
export async function enterGame(declarerName, ...names) {
  await pressTile(declarerName);
  await pressInOrder(...names);
}

export async function typeCardPoints(pointsByName) {
  for (const [name, points] of Object.entries(pointsByName)) {
    await typeText(`Card points of ${name}`, `${points}`);
  }
}

/** The query is by label, because the role query does not recognize Android's native switch. */
export async function setSwitch(label, isOn) {
  fireEvent(screen.getByLabelText(label), "valueChange", isOn);
  await waitUntilSettled();
}

/** Opens the Games tab, and returns the labels of its rows, oldest first. */
export async function readGameRows() {
  await pressControl("Games");
  return screen
    .queryAllByTestId("game-row")
    .map(({ props }) => props.accessibilityLabel)
    .reverse();
}

export async function readTotals() {
  await pressControl("List");
  return getShownTotals();
}

/** Long-presses a row of the Games tab, and selects `optionLabel`. */
export async function selectGameOption(gameNumber, optionLabel) {
  await pressControl("Games");
  fireEvent(getButton(new RegExp(`^#${gameNumber} `)), "longPress");
  await waitUntilSettled();
  await pressControl(optionLabel);
}

/** Force-quits the app, and opens the newest round again. */
export async function restartRound(app) {
  const restartedApp = await app.restart();
  await openFirstRound();
  return restartedApp;
}

/** Reads the newest round through a second store, which has no cache and no write queue. */
export async function readStoredRound({ storage }) {
  const store = createStore(storage);
  const [{ id }] = (await store.listRounds())._unsafeUnwrap().summaries;
  return (await store.loadRound(id))._unsafeUnwrap();
}

export async function releaseWrites({ storage }) {
  await act(async () => storage.releaseWrites());
  await waitUntilSettled();
}

/** Android's back button, or an iOS swipe that the native stack cancels and reports as a pop. */
export async function performSystemBack() {
  if (Platform.OS === "android") {
    act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  } else {
    const [guardedScreen] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
    fireEvent(guardedScreen, "nativeDismissCancelled", { nativeEvent: { dismissCount: 1 } });
  }
  await waitUntilSettled();
}
