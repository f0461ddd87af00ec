import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { App } from "@/App";
import { createStore } from "@/services/store/createStore";
import { buildPlayer } from "./builders";
import { createFakeServices } from "./fakeServices";
import { createFakeStorage } from "./fakeStore";

/** Longer than the double-tap lock, and shorter than a toast. */
const SETTLE_DURATION_MS = 500;

beforeEach(() => jest.useFakeTimers());

/** Lets pending reads, writes and short timers complete, as between two taps of a person. */
export async function waitUntilSettled() {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS));
}

function listPlayers(rounds) {
  const names = Object.assign({}, ...rounds.map(({ playerNames }) => playerNames));
  return Object.entries(names).map(([id, name]) => buildPlayer(name, { id }));
}

async function startApp(storage, options) {
  const services = createFakeServices(storage, options);
  render(<App services={services} />);
  await waitUntilSettled();
  return {
    services,
    storage,
    /** The dialog on top: `{ title, message, buttons }`, or undefined. */
    getDialog: () => services.dialogs.openDialogs.at(-1),
    async answerDialog(label) {
      const { buttons, resolve } = services.dialogs.openDialogs.pop();
      resolve(buttons.find((button) => button.label === label).value);
      await waitUntilSettled();
    },
    /** Force-quits the app and starts it again over the same storage. */
    restart() {
      screen.unmount();
      return startApp(storage, options);
    },
  };
}

/** Renders the whole app. By default, the saved players are those of `rounds`. */
export async function renderApp({
  rounds = [],
  players = listPlayers(rounds),
  settings = undefined,
  storage = createFakeStorage(),
  languageTags = undefined,
} = {}) {
  const store = createStore(storage);
  for (const player of players) await store.savePlayer(player);
  for (const round of rounds) await store.saveRound(round);
  if (settings) await store.updateSettings(settings);
  return startApp(storage, { languageTags });
}

/** Renders the app with `round` stored, and opens it. */
export async function renderRound(round, options = {}) {
  const app = await renderApp({ rounds: [round], ...options });
  await openFirstRound();
  return app;
}

export function openFirstRound() {
  return pressElement(screen.getAllByTestId("round-card")[0]);
}

export async function pressElement(element) {
  fireEvent.press(element);
  await waitUntilSettled();
}

/** The test renderer draws the buttons of a header that the native stack hides. */
function isInHiddenHeader(element) {
  return element !== null && (element.props.hidden === true || isInHiddenHeader(element.parent));
}

/** Presses the control with the accessible `name`. The last match is the one on top. */
export function pressControl(name, role = /^(button|radio|checkbox|tab)$/) {
  const controls = screen.getAllByRole(role, { name });
  return pressElement(controls.filter((control) => !isInHiddenHeader(control)).at(-1));
}

/** Replaces the text of the input with the accessibility label `label`. */
export async function typeText(label, text) {
  fireEvent.changeText(screen.getAllByLabelText(label)[0], text);
  await waitUntilSettled();
}
