import { buildRound, PASSED, recordGames } from "@test/builders";
import { pressControl, renderRound } from "@test/renderApp";
import {
  enterGame,
  getButton,
  getShownTotals,
  performSystemBack,
  pressInOrder,
  pressTile,
  readGameRows,
  readStoredRound,
  releaseWrites,
  restartRound,
  typeCardPoints,
} from "@test/roundSteps";
import { act, fireEvent, screen } from "@testing-library/react-native";

const NOT_SAVED = "Not saved: storage error";
const TAP_INTERVAL_MS = 150;

async function countStoredGames(app) {
  return (await readStoredRound(app)).games.length;
}

async function pressThenWait(name) {
  fireEvent.press(getButton(name));
  await act(() => jest.advanceTimersByTimeAsync(TAP_INTERVAL_MS));
}

async function renderUnsavedGame() {
  const app = await renderRound(buildRound({ autoSave: false }));
  await enterGame("A", /^Won/);
  return app;
}

describe("with auto-save on", () => {
  test("a game is pending until its write settles", async () => {
    const app = await renderRound(buildRound());
    app.storage.holdWrites();
    await enterGame("A", /^Won/);
    expect(getButton(/^Won/)).toBeBusy();
    expect(app.services.haptics.playSuccess).not.toHaveBeenCalled();
    await releaseWrites(app);
    expect(getShownTotals().A).toBe(98);
  });

  test("closing a Ramsch that is being written does not offer to discard it", async () => {
    const app = await renderRound(buildRound());
    await pressControl("Ramsch");
    await typeCardPoints({ A: 70, B: 30 });
    app.storage.holdWrites();
    await pressInOrder("Save", "Close");
    expect(app.getDialog()).toBeUndefined();
  });

  test("Won, then Won and Lost during the write, records one game", async () => {
    const app = await renderRound(buildRound());
    app.storage.holdWrites();
    await enterGame("A", /^Won/, /^Won/, /^Lost/);
    await releaseWrites(app);
    expect(await readGameRows()).toEqual(["#1 A: Grand +48 (dealer C)"]);
  });

  test("two games entered while the first write is delayed survive a restart in order", async () => {
    const app = await renderRound(buildRound());
    app.storage.holdWrites();
    await enterGame("A", /^Won/, "Close");
    await enterGame("B", "Clubs", /^Won/);
    await releaseWrites(app);
    await restartRound(app);
    expect(await readGameRows()).toEqual([
      "#1 A: Grand +48 (dealer C)",
      "#2 B: Clubs +24 (dealer A)",
    ]);
  });

  test("a failed write is reported, keeps the game and can be retried", async () => {
    const app = await renderRound(buildRound());
    app.storage.failWrites();
    await enterGame("A", /^Won/);
    expect(screen.getByText(NOT_SAVED)).toBeOnTheScreen();
    expect(getShownTotals().A).toBe(98);
    app.storage.clearFaults();
    await pressControl("Try again");
    expect(screen.queryByRole("button", { name: "Try again" })).toBeNull();
    expect(await countStoredGames(app)).toBe(1);
  });

  test("the next write includes a game whose write failed", async () => {
    const app = await renderRound(buildRound());
    app.storage.failAtWrite(1);
    await pressInOrder("Passed in", "Passed in");
    expect(await countStoredGames(app)).toBe(2);
  });

  test("leaving after a failed write asks first", async () => {
    const app = await renderRound(buildRound());
    app.storage.failWrites();
    await pressInOrder("Passed in", "Back");
    expect(app.getDialog().title).toBe("Save this round?");
  });

  test("there is no Save button", async () => {
    await renderRound(buildRound());
    await pressControl("Passed in");
    expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
  });
});

describe.each([true, false])("a double tap with autoSave %s", (autoSave) => {
  test.each([
    ["Passed in", 3],
    ["Undo last game", 1],
  ])("on %s counts once", async (name, expectedGameCount) => {
    await renderRound(recordGames(buildRound({ autoSave }), PASSED, PASSED));
    await pressThenWait(name);
    await pressControl(name);
    expect(await readGameRows()).toHaveLength(expectedGameCount);
  });

  test("on Won does not reach the Undo button beneath it", async () => {
    await renderRound(buildRound({ autoSave }));
    await pressTile("A");
    await pressThenWait(/^Won/);
    await pressControl("Undo last game");
    expect(getShownTotals().A).toBe(98);
  });
});

describe("with auto-save off", () => {
  test("nothing is written until Save", async () => {
    const app = await renderRound(buildRound({ autoSave: false }));
    const writtenKeys = app.storage.getWrittenKeys();
    await pressInOrder("Passed in", "Passed in", "Set dealer", "A");
    expect(screen.getByText("2 games not saved")).toBeOnTheScreen();
    expect(app.storage.getWrittenKeys()).toEqual(writtenKeys);
    await pressControl("Save");
    expect(screen.getByText("All saved")).toBeOnTheScreen();
    expect(await countStoredGames(app)).toBe(2);
  });

  test("a saved round is left without a question", async () => {
    await renderUnsavedGame();
    await pressInOrder("Save", "Back");
    expect(screen.getByTestId("round-card")).toBeOnTheScreen();
  });

  test("a failed Save keeps the round open", async () => {
    const app = await renderUnsavedGame();
    app.storage.failWrites();
    await pressControl("Back");
    await app.answerDialog("Save");
    expect(screen.getByText(NOT_SAVED)).toBeOnTheScreen();
    expect(getShownTotals().A).toBe(98);
  });

  test("a game entered during the delayed Save of leaving is not lost", async () => {
    const app = await renderUnsavedGame();
    app.storage.holdWrites();
    await pressControl("Back");
    await app.answerDialog("Save");
    await enterGame("B", /^Won/);
    await releaseWrites(app);
    expect(getShownTotals()).toEqual({ A: 98, B: 98, C: 0 });
    expect(screen.getByText("1 game not saved")).toBeOnTheScreen();
  });

  describe.each([
    ["the header", () => pressControl("Back"), "New round"],
    ["the system's back action", performSystemBack, "New round"],
    ["Play again", () => pressInOrder("More", "Play again"), "Start"],
  ])("leaving by %s", (_name, leaveRound, nextButtonName) => {
    test.each([
      ["Save", 1],
      ["Discard", 0],
    ])("%s leaves with %i stored", async (answer, expectedGameCount) => {
      const app = await renderUnsavedGame();
      await leaveRound();
      await app.answerDialog(answer);
      expect(getButton(nextButtonName)).toBeOnTheScreen();
      expect(await countStoredGames(app)).toBe(expectedGameCount);
    });

    test("Cancel stays, and the next attempt asks again", async () => {
      const app = await renderUnsavedGame();
      await leaveRound();
      await app.answerDialog("Cancel");
      expect(getShownTotals().A).toBe(98);
      await leaveRound();
      expect(app.getDialog().title).toBe("Save this round?");
    });
  });
});

describe("a round at the size limit of 1.8 MB", () => {
  /** Repeats a passed deal for as long as another one fits. */
  function buildFullRound() {
    const round = buildRound();
    const [passedDeal] = recordGames(round, PASSED).games;
    const games = [];
    let byteCount = Buffer.byteLength(JSON.stringify(round));
    while (true) {
      const game = { ...passedDeal, id: `${games.length}`, index: games.length };
      byteCount += JSON.stringify(game).length + ",".length;
      if (byteCount > 1_800_000) return { ...round, games };
      games.push(game);
    }
  }

  test("refuses a game and offers a new round with the same players", async () => {
    const round = buildFullRound();
    const app = await renderRound(round);
    await enterGame("A", /^Won/);
    expect(app.getDialog().title).toBe("This round is full");
    await app.answerDialog("New round");
    expect(screen.getAllByTestId("seat")).toHaveLength(3);
    expect(await countStoredGames(app)).toBe(round.games.length);
  });
});
