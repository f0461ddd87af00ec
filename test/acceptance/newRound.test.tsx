import { buildPlayer, buildRound, PASSED, recordGames } from "@test/builders";
import { pressControl, renderApp, renderRound, typeText, waitUntilSettled } from "@test/renderApp";
import {
  FOUR_NAMES,
  getButton,
  getShownDeal,
  pressInOrder,
  readStoredRound,
  releaseWrites,
  setSwitch,
} from "@test/roundSteps";
import { fireEvent, screen } from "@testing-library/react-native";

const NAME_LABEL = "New player’s name";

/** Opens New round with A, B, C and D saved, and seats `seatedNames`. */
async function openNewRound(seatedNames = ["A", "B", "C"], options = {}) {
  const app = await renderApp({ players: FOUR_NAMES.map((name) => buildPlayer(name)), ...options });
  await pressInOrder("New round", ...seatedNames.map((name) => `Add ${name}`));
  return app;
}

async function submitName(name) {
  await typeText(NAME_LABEL, name);
  fireEvent(screen.getByLabelText(NAME_LABEL), "submitEditing");
  await waitUntilSettled();
}

async function startRound(app, autoSaveAnswer = "Yes") {
  await pressControl("Start");
  await app.answerDialog(autoSaveAnswer);
}

function listSeats() {
  return screen.queryAllByTestId("seat").map(({ props }) => props.accessibilityLabel);
}

describe("the name field", () => {
  test("creates and seats a player on Return, ready for the next name", async () => {
    await openNewRound([]);
    await submitName(" Anna ");
    await submitName("Ben");
    expect(listSeats()).toEqual(["Anna, seat 1", "Ben, seat 2, First dealer"]);
    expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue("");
  });

  test("seats the saved player of that name", async () => {
    await openNewRound([]);
    await submitName("d");
    expect(listSeats()).toEqual(["D, seat 1, First dealer"]);
  });

  test.each([
    ["a", "There is already a player called A."],
    ["x".repeat(31), "A name can have at most 30 characters."],
  ])("rejects %s and keeps the text", async (name, expectedMessage) => {
    await openNewRound(["A"]);
    await submitName(name);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue(name);
  });

  test("keeps the text if the player cannot be saved", async () => {
    const app = await openNewRound([]);
    app.storage.failWrites();
    await submitName("Anna");
    expect(screen.getByText("Not saved: storage error")).toBeOnTheScreen();
    expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue("Anna");
  });

  test("creates one player if a name is repeated during a delayed write", async () => {
    const app = await openNewRound([]);
    app.storage.holdWrites();
    await submitName("Anna");
    await submitName("anna");
    await releaseWrites(app);
    expect(listSeats()).toEqual(["Anna, seat 1, First dealer"]);
  });
});

describe("Start", () => {
  test("needs 3 players", async () => {
    const app = await openNewRound(["A", "B"]);
    await pressControl("Start");
    expect(screen.getByText("Add at least 3 players.")).toBeOnTheScreen();
    expect(app.getDialog()).toBeUndefined();
  });

  test("needs a valid rate", async () => {
    const app = await openNewRound();
    await typeText("Rate per point", "-1");
    await pressControl("Start");
    expect(screen.getByText(/^Enter 0 to 999 cents/)).toBeOnTheScreen();
    expect(app.getDialog()).toBeUndefined();
  });

  test("seats a name that is still in the field", async () => {
    const app = await openNewRound(["A", "B"]);
    await typeText(NAME_LABEL, "Clara");
    await startRound(app);
    expect(getShownDeal()).toEqual(["Clara", "A", "B", "Clara"]);
  });

  test("waits for a player whose write is delayed", async () => {
    const app = await openNewRound();
    app.storage.holdWrites();
    await submitName("Dieter");
    expect(getButton("Start")).toBeBusy();
    await releaseWrites(app);
    await startRound(app);
    expect(getShownDeal()).toEqual(["Dieter", "A", "B", "C"]);
  });

  test("uses the changed seats and the chosen first dealer", async () => {
    const app = await openNewRound(FOUR_NAMES);
    await pressInOrder("A, seat 1", "Move down", "Remove C", "B");
    await startRound(app);
    expect(getShownDeal()).toEqual(["B", "A", "D", "B"]);
  });

  test("stores the title, rate and house rules", async () => {
    const app = await openNewRound();
    await typeText("Title", "Friday Skat");
    await typeText("Rate per point", "0,5");
    await pressInOrder("Classic", /^House rules/, "36");
    await setSwitch("Schieberamsch", true);
    await pressControl("Back");
    await startRound(app);
    expect(await readStoredRound(app)).toMatchObject({
      title: "Friday Skat",
      method: "classic",
      bierlachsLimit: null,
      rateCents: 1,
      rateDivisor: 2,
      listLength: 36,
      schieberamsch: true,
      autoSave: true,
    });
  });

  test("writes nothing if auto-save is declined, and asks on leaving", async () => {
    const app = await openNewRound();
    const writtenKeys = app.storage.getWrittenKeys();
    await startRound(app, "No");
    await pressInOrder("Passed in", "Back");
    await app.answerDialog("Discard");
    expect(screen.getByText("No rounds yet")).toBeOnTheScreen();
    expect(app.storage.getWrittenKeys()).toEqual(writtenKeys);
  });

  test("opens the round although its first write fails", async () => {
    const app = await openNewRound();
    app.storage.failAtWrite(1);
    await startRound(app);
    expect(screen.getByText("Not saved: storage error")).toBeOnTheScreen();
    await pressControl("Try again");
    expect((await readStoredRound(app)).seatOrder).toEqual(["A", "B", "C"]);
  });
});

test("the Bierlachs limit is offered for Bierlachs only", async () => {
  const app = await openNewRound();
  expect(screen.queryByRole("radio", { name: "301" })).toBeNull();
  await pressInOrder("Bierlachs", "301");
  await startRound(app);
  expect(screen.getByText("Bierlachs 301 · 0 games")).toBeOnTheScreen();
});

test("Play again starts a second round with the same table and the next dealer", async () => {
  const options = {
    method: "bierlachs",
    bierlachsLimit: 301,
    rateDivisor: 4,
    listLength: 36,
    bockTriggers: ["re"],
  };
  const earlierRound = buildRound({
    names: ["B", "A", "D", "C"],
    createdAt: "2026-12-01T12:00:00.000Z",
    ...options,
  });
  const app = await renderRound(recordGames(earlierRound, PASSED));
  await pressInOrder("More", "Play again");
  await startRound(app);
  expect(getShownDeal()).toEqual(["B", "A", "D", "C"]);
  expect(await readStoredRound(app)).toMatchObject({ ...options, games: [] });
  await pressControl("Back");
  expect(screen.getAllByTestId("round-card")).toHaveLength(2);
});
