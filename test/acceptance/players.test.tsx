import { buildNormalInput, buildPlayer, buildRound, recordGames } from "@test/builders";
import {
  getPlayerRow,
  openNewPlayerEditor,
  readPlayers,
  selectPlayerOption,
} from "@test/playerSteps";
import {
  openFirstRound,
  pressControl,
  pressElement,
  renderApp,
  typeText,
  waitUntilSettled,
} from "@test/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";

const playedRound = recordGames(
  buildRound(),
  buildNormalInput("A", "grand", { matadors: 2, hand: true }),
);

async function addPlayer(name) {
  await openNewPlayerEditor();
  await typeText("Name", name);
  await pressControl("Save");
}

async function renamePlayer(name, newName) {
  await selectPlayerOption(name, "Edit player");
  await typeText("Name", newName);
  await pressControl("Save");
}

async function readNames(app) {
  return (await readPlayers(app)).map(({ name }) => name);
}

describe("the list", () => {
  test("shows the empty state without players", async () => {
    await renderApp();
    await pressControl("Players");
    expect(screen.getByText("No players yet")).toBeOnTheScreen();
  });

  test("counts each player's rounds", async () => {
    await renderApp({
      players: ["A", "B", "C", "D", "E"].map((name) => buildPlayer(name)),
      rounds: [buildRound(), buildRound({ id: "round-2", names: ["A", "B", "D"] })],
    });
    await pressControl("Players");
    expect(getPlayerRow("A")).toHaveAccessibleName("A, 2 rounds");
    expect(getPlayerRow("D")).toHaveAccessibleName("D, 1 round");
    expect(getPlayerRow("E")).toHaveAccessibleName("E, No rounds yet");
  });

  test("opens the editor through an accessibility action", async () => {
    await renderApp({ players: [buildPlayer("Anna")] });
    await pressControl("Players");
    const nativeEvent = { actionName: "Edit player" };
    fireEvent(getPlayerRow("Anna"), "accessibilityAction", { nativeEvent });
    await waitUntilSettled();
    expect(screen.getByDisplayValue("Anna")).toBeOnTheScreen();
  });
});

describe("adding a player", () => {
  test("check 2: saves A, B, C and D and refuses a second A", async () => {
    const app = await renderApp();
    for (const name of ["A", "B", "C", "D", "A"]) await addPlayer(name);
    expect(screen.getByText("There is already a player called A.")).toBeOnTheScreen();
    expect(await readNames(await app.restart())).toEqual(["A", "B", "C", "D"]);
  });

  test.each([
    ["   ", "Enter a name."],
    ["x".repeat(31), "A name can have at most 30 characters."],
    [" ANNA ", "There is already a player called Anna."],
  ])("refuses the name %j", async (name, expectedMessage) => {
    const app = await renderApp({ players: [buildPlayer("Anna")] });
    await addPlayer(name);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await readNames(app)).toEqual(["Anna"]);
  });

  test("trims the name", async () => {
    const app = await renderApp();
    await addPlayer("  Anna ");
    expect(await readNames(app)).toEqual(["Anna"]);
  });

  test("reports a failed write and keeps the input for a retry", async () => {
    const app = await renderApp();
    app.storage.failWrites();
    await addPlayer("Anna");
    expect(screen.getByText("Not saved: storage error")).toBeOnTheScreen();
    app.storage.clearFaults();
    await pressControl("Save");
    expect(getPlayerRow("Anna")).toBeOnTheScreen();
  });

  test("writes once for a double tap", async () => {
    const app = await renderApp();
    await openNewPlayerEditor();
    await typeText("Name", "Anna");
    const saveButton = screen.getByRole("button", { name: "Save" });
    fireEvent.press(saveButton);
    await pressElement(saveButton);
    expect(app.storage.getWrittenKeys()).toEqual(["players"]);
  });

  test("asks before it discards a typed name", async () => {
    const app = await renderApp();
    await openNewPlayerEditor();
    await typeText("Name", "Anna");
    await pressControl("Close");
    await app.answerDialog("Keep editing");
    expect(screen.getByDisplayValue("Anna")).toBeOnTheScreen();
  });
});

describe("renaming a player", () => {
  test("shows the new name in their round and changes no total", async () => {
    await renderApp({ rounds: [playedRound] });
    await renamePlayer("A", "Anna");
    await pressControl("Rounds");
    await openFirstRound();
    expect(screen.getByRole("button", { name: /^Anna, 146 points/ })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^B, 0 points/ })).toBeOnTheScreen();
  });

  test("accepts the player's own name in another letter case", async () => {
    const app = await renderApp({ players: [buildPlayer("anna")] });
    await renamePlayer("anna", "Anna");
    expect(await readNames(app)).toEqual(["Anna"]);
  });
});

describe("deleting a player", () => {
  test("keeps their latest name in their rounds", async () => {
    const app = await renderApp({ rounds: [playedRound] });
    await renamePlayer("A", "Anna");
    await selectPlayerOption("Anna", "Delete player");
    await app.answerDialog("Delete");
    expect(await readNames(await app.restart())).toEqual(["B", "C"]);
    await openFirstRound();
    expect(screen.getByRole("button", { name: /^Anna, 146 points/ })).toBeOnTheScreen();
  });

  test("does nothing if the dialog is cancelled", async () => {
    const app = await renderApp({ players: [buildPlayer("Anna")] });
    await selectPlayerOption("Anna", "Delete player");
    await app.answerDialog("Cancel");
    expect(await readNames(app)).toEqual(["Anna"]);
  });

  test("returns from the editor past the statistics to the list", async () => {
    const app = await renderApp({ players: [buildPlayer("Anna")] });
    await pressControl("Players");
    await pressElement(getPlayerRow("Anna"));
    await pressControl(/^Edit/);
    await typeText("Name", "Annie");
    await pressControl("Delete player");
    await app.answerDialog("Delete");
    expect(app.getDialog()).toBeUndefined();
    expect(screen.getByText("No players yet")).toBeOnTheScreen();
  });

  test("reports a failed write and keeps the player", async () => {
    const app = await renderApp({ players: [buildPlayer("Anna")] });
    app.storage.failWrites();
    await selectPlayerOption("Anna", "Delete player");
    await app.answerDialog("Delete");
    expect(screen.getByText("Not deleted: storage error")).toBeOnTheScreen();
    expect(getPlayerRow("Anna")).toBeOnTheScreen();
  });
});
