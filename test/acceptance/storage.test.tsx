import { buildPlayer, buildRound } from "@test/builders";
import { createFakeServices } from "@test/fakeServices";
import { createFakeStorage } from "@test/fakeStore";
import { getPlayerRow } from "@test/playerSteps";
import {
  openFirstRound,
  pressControl,
  renderApp,
  renderRound,
  waitUntilSettled,
} from "@test/renderApp";
import { getSharedFile } from "@test/transferSteps";
import { render, screen } from "@testing-library/react-native";
import { App } from "@/App";

const UNREADABLE_TEXT = '{"schemaVersion":1,"data":[{"id"';

function renderUnreadableValue(key, options = {}) {
  return renderApp({ storage: createFakeStorage({ [key]: UNREADABLE_TEXT }), ...options });
}

async function moveAside(app) {
  await pressControl("Move aside");
  await app.answerDialog("Move aside");
}

describe.each(["players", "settings"])("unreadable %s", (key) => {
  test("are reported and left unchanged", async () => {
    const app = await renderUnreadableValue(key);
    expect(screen.getByText(`Your ${key} can’t be read`)).toBeOnTheScreen();
    expect(app.storage.dumpEntries()).toEqual({ [key]: UNREADABLE_TEXT });
  });

  test("can be moved aside, after which the app starts", async () => {
    const app = await renderUnreadableValue(key);
    await moveAside(app);
    expect(screen.getByText("No rounds yet")).toBeOnTheScreen();
    expect(app.storage.dumpEntries()).toEqual({ [`corrupt:${key}`]: UNREADABLE_TEXT });
  });
});

test("an unreadable value is shared exactly as stored", async () => {
  const app = await renderUnreadableValue("players");
  await pressControl("Share");
  expect(getSharedFile(app).text).toBe(UNREADABLE_TEXT);
});

test("a failure to move a value aside is reported and keeps it", async () => {
  const app = await renderUnreadableValue("players");
  app.storage.failWrites();
  await moveAside(app);
  expect(screen.getByText("Not moved: storage error")).toBeOnTheScreen();
  expect(app.storage.dumpEntries()).toEqual({ players: UNREADABLE_TEXT });
});

test("a failed read at start-up can be retried", async () => {
  const storage = createFakeStorage();
  storage.failReads();
  await renderApp({ storage });
  storage.clearFaults();
  await pressControl("Try again");
  expect(screen.getByText("No rounds yet")).toBeOnTheScreen();
});

describe("an unreadable round", () => {
  test("is reported in the list while the other rounds open", async () => {
    await renderUnreadableValue("round:damaged", { rounds: [buildRound()] });
    expect(screen.getByText("A round can’t be read")).toBeOnTheScreen();
    await openFirstRound();
    expect(screen.getByRole("button", { name: "Passed in" })).toBeOnTheScreen();
  });

  test("leaves the list once it is moved aside", async () => {
    const app = await renderUnreadableValue("round:damaged");
    await moveAside(app);
    expect(screen.getByText("No rounds yet")).toBeOnTheScreen();
  });

  test("can be moved aside when it fails to open", async () => {
    const app = await renderApp({ rounds: [buildRound()] });
    await app.storage.setItem("round:round-1", UNREADABLE_TEXT);
    await openFirstRound();
    await moveAside(app);
    expect(screen.getByText("No rounds yet")).toBeOnTheScreen();
    expect(app.storage.dumpEntries()["corrupt:round:round-1"]).toBe(UNREADABLE_TEXT);
  });
});

describe("the error boundary", () => {
  const playerWithPhoto = buildPlayer("A", { photoUri: "photos/a.jpg" });

  // React logs each error that a boundary catches.
  let consoleError;
  beforeEach(() => {
    consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  });
  afterEach(() => consoleError.mockRestore());

  /** Makes `methodName` throw until the returned spy is restored. */
  function injectError(service, methodName) {
    return jest.spyOn(service, methodName).mockImplementation(() => {
      throw new Error(`Injected failure of ${methodName}`);
    });
  }

  test("restarts the app with its data", async () => {
    const app = await renderApp({ players: [playerWithPhoto] });
    const fault = injectError(app.services.photos, "resolvePhotoUri");
    await pressControl("Players");
    expect(screen.getByText(/^Your saved rounds and players are kept/)).toBeOnTheScreen();
    fault.mockRestore();
    await pressControl("Restart");
    await pressControl("Players");
    expect(getPlayerRow("A")).toBeOnTheScreen();
  });

  test("hides the splash screen after an error during start-up", async () => {
    const services = createFakeServices(createFakeStorage());
    injectError(services.store, "getSettings");
    render(<App services={services} />);
    await waitUntilSettled();
    expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
    expect(services.appearance.hideSplashScreen).toHaveBeenCalled();
  });

  test("keeps the unsaved games of an open round", async () => {
    const app = await renderRound(buildRound({ autoSave: false }), { players: [playerWithPhoto] });
    await pressControl("Passed in");
    await pressControl("Table");
    const fault = injectError(app.services.photos, "resolvePhotoUri");
    await pressControl("List");
    fault.mockRestore();
    await pressControl("Restart");
    expect(screen.getByText("1 game not saved")).toBeOnTheScreen();
  });
});
