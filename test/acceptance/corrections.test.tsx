import { buildNormalInput, buildRamschInput, buildRound, recordGames } from "@test/builders";
import { pressControl, pressElement, renderRound } from "@test/renderApp";
import {
  FOUR_NAMES,
  getButton,
  getShownDeal,
  getShownTotals,
  pressInOrder,
  pressTile,
  readGameRows,
  readStoredRound,
  readTotals,
  releaseWrites,
  restartRound,
  selectGameOption,
  typeCardPoints,
} from "@test/roundSteps";
import { fireEvent, screen } from "@testing-library/react-native";

const FIRST_ROW = "#1 A: Clubs +24 (dealer D)";
const SECOND_ROW = "#2 B: Hearts −40 (dealer A)";

/** The totals are A 24 and B −40, and B deals next. */
function renderTwoGames() {
  return renderRound(
    recordGames(
      buildRound({ names: FOUR_NAMES, method: "classic" }),
      buildNormalInput("A", "clubs"),
      buildNormalInput("B", "hearts", { won: false }),
    ),
  );
}

describe("Undo last game", () => {
  test("removes the last game, names it and gives the deal back", async () => {
    await renderTwoGames();
    await pressControl("Undo last game");
    expect(screen.getByText("Removed #2: B lost Hearts −40")).toBeOnTheScreen();
    expect(getShownTotals()).toEqual({ A: 24, B: 0, C: 0, D: 0 });
    expect(getShownDeal()[0]).toBe("A");
  });

  test("Restore brings the stored round back as it was", async () => {
    const app = await renderTwoGames();
    const original = await readStoredRound(app);
    await pressInOrder("Undo last game", "Restore");
    expect(await readStoredRound(app)).toEqual(original);
  });

  test("the next action ends the offer to restore", async () => {
    await renderTwoGames();
    await pressInOrder("Undo last game", "Passed in");
    expect(screen.queryByText("Restore")).toBeNull();
  });

  test("an action during a delayed write ends the offer to restore", async () => {
    const app = await renderTwoGames();
    await pressControl("Set D inactive");
    app.storage.holdWrites();
    await pressInOrder("Undo last game", "Set D active");
    await releaseWrites(app);
    expect(screen.queryByText("Restore")).toBeNull();
  });

  test("is disabled without games", async () => {
    await renderRound(buildRound());
    expect(getButton("Undo last game")).toBeDisabled();
  });
});

describe("editing a game", () => {
  test("turns a passed deal into one won Null after a restart", async () => {
    const app = await renderRound(buildRound());
    await pressControl("Passed in");
    await restartRound(app);
    await selectGameOption(1, "Edit game");
    await pressInOrder("B", "Null", /^Won/);
    expect(await readGameRows()).toEqual(["#1 B: Null +23 (dealer C)"]);
  });

  test("leaves no level over, and the next form opens clean", async () => {
    const levels = { matadors: 2, hand: true, schneider: true, contra: true };
    await renderRound(recordGames(buildRound(), buildNormalInput("A", "grand", levels)));
    await selectGameOption(1, "Edit game");
    await pressInOrder("Clubs", "with 1", "Hand", "Schneider", "Contra", /^Won/);
    expect(await readGameRows()).toEqual(["#1 A: Clubs +24 (dealer C)"]);
    await pressControl("List");
    await pressTile("B");
    expect(screen.getByTestId("game-value")).toHaveTextContent("48");
    expect(screen.queryAllByRole("checkbox", { checked: true })).toEqual([]);
  });

  test("changes the declarer", async () => {
    await renderTwoGames();
    await selectGameOption(1, "Edit game");
    await pressInOrder(/Change the declarer/, "C", /^Won/);
    expect(await readTotals()).toEqual({ A: 0, B: -40, C: 24, D: 0 });
  });

  test("changes the kind to a passed deal", async () => {
    await renderTwoGames();
    await selectGameOption(1, "Edit game");
    await pressInOrder("Passed in", "Save");
    expect(await readGameRows()).toEqual(["#1 passed 0 (dealer D)", SECOND_ROW]);
  });

  test("changes the kind to a Ramsch of that game's players", async () => {
    await renderTwoGames();
    await selectGameOption(1, "Edit game");
    await pressControl("Ramsch");
    await typeCardPoints({ A: 20, B: 30 });
    await pressControl("Save");
    expect(await readTotals()).toEqual({ A: 0, B: -40, C: -70, D: 0 });
  });

  test("corrects one number of a Ramsch", async () => {
    await renderRound(recordGames(buildRound(), buildRamschInput({ A: 20, B: 30, C: 70 })));
    await selectGameOption(1, "Edit game");
    await typeCardPoints({ A: 10 });
    await pressControl("Save");
    expect(await readTotals()).toEqual({ A: 0, B: 0, C: -80 });
  });

  test("changes that game's dealer only, and asks for a seated declarer", async () => {
    await renderTwoGames();
    await selectGameOption(1, "Edit game");
    await pressInOrder("Dealer: D", "A");
    expect(getButton(/^Won/)).toBeDisabled();
    await pressInOrder("D", /^Won/);
    expect(await readGameRows()).toEqual(["#1 D: Clubs +24 (dealer A)", SECOND_ROW]);
    expect(getShownDeal()[0]).toBe("B");
  });

  test("re-scores with the players who were active in that game", async () => {
    await renderRound(
      recordGames(buildRound({ names: FOUR_NAMES }), buildNormalInput("A", "clubs")),
    );
    await pressControl("Set B inactive");
    await selectGameOption(1, "Edit game");
    await pressControl(/^Lost/);
    expect(await readTotals()).toEqual({ A: -98, B: 30, C: 30, D: 30 });
  });

  test("offers no Bock flag in a round without Bock", async () => {
    await renderTwoGames();
    await selectGameOption(1, "Edit game");
    expect(screen.getByText("Editing game 1")).toBeOnTheScreen();
    expect(screen.queryByRole("checkbox", { name: "Bock" })).toBeNull();
  });

  test("never writes the form of one game to another if two table rows are tapped at once", async () => {
    await renderTwoGames();
    await pressControl("Table");
    const secondRow = getButton(SECOND_ROW);
    fireEvent.press(getButton(FIRST_ROW));
    await pressElement(secondRow);
    expect(screen.getByText("Editing game 2")).toBeOnTheScreen();
    await pressInOrder("with 2", /^Won/);
    expect(await readGameRows()).toEqual([FIRST_ROW, "#2 B: Hearts +30 (dealer A)"]);
  });
});

describe("deleting a game", () => {
  test("closes up the numbers and keeps the dealers", async () => {
    await renderTwoGames();
    await selectGameOption(1, "Delete game");
    expect(await readGameRows()).toEqual(["#1 B: Hearts −40 (dealer A)"]);
    expect(getShownDeal()[0]).toBe("B");
  });

  test("gives the deal back if it is the last", async () => {
    await renderTwoGames();
    await selectGameOption(2, "Delete game");
    expect(getShownDeal()[0]).toBe("A");
  });

  test("can be restored", async () => {
    await renderTwoGames();
    await selectGameOption(1, "Delete game");
    await pressControl("Restore");
    expect(await readGameRows()).toEqual([FIRST_ROW, SECOND_ROW]);
  });
});

test("an inserted game has the chosen dealer, and later games keep theirs", async () => {
  await renderTwoGames();
  await selectGameOption(2, "Insert a game before this one");
  await pressInOrder("C", "D", "Spades", /^Won/);
  expect(await readGameRows()).toEqual([
    FIRST_ROW,
    "#2 D: Spades +22 (dealer C)",
    "#3 B: Hearts −40 (dealer A)",
  ]);
  expect(getShownDeal()[0]).toBe("B");
});
