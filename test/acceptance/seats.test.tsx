import { buildNormalInput, buildPlayer, buildRound, PASSED, recordGames } from "@test/builders";
import { pressControl, renderRound, typeText } from "@test/renderApp";
import {
  enterGame,
  FIVE_NAMES,
  FOUR_NAMES,
  getBanner,
  getButton,
  getShownDeal,
  getShownTotals,
  pressInOrder,
  pressTile,
  readGameRows,
  readStoredRound,
} from "@test/roundSteps";
import { screen } from "@testing-library/react-native";

const TOO_FEW_PLAYERS = "At least 3 active players needed.";

async function openLateJoiner(round) {
  const app = await renderRound(round, { players: FOUR_NAMES.map((name) => buildPlayer(name)) });
  await pressInOrder("More", "Players and seats", "Add a player");
  return app;
}

describe("an inactive player", () => {
  test("who would deal next at a table of five passes the deal to the next player", async () => {
    await renderRound(recordGames(buildRound({ names: FIVE_NAMES }), PASSED));
    await pressControl("Set A inactive");
    expect(getShownDeal()).toEqual(["B", "C", "D", "E"]);
  });

  test("gets the deal back through the toast's Undo", async () => {
    await renderRound(buildRound({ names: FIVE_NAMES }));
    await pressControl("Set E inactive");
    expect(screen.getByTestId("toast")).toHaveTextContent(/E is inactive/);
    await pressControl("Undo");
    expect(getShownDeal()).toEqual(["E", "A", "B", "C"]);
  });

  test("blocks entry at a table of three until they are active again", async () => {
    await renderRound(buildRound());
    await pressControl("Set B inactive");
    expect(getBanner().getByText(TOO_FEW_PLAYERS)).toBeOnTheScreen();
    expect(getButton("Passed in")).toBeDisabled();
    expect(getButton("Ramsch")).toBeDisabled();
    await pressTile("A");
    expect(screen.getByTestId("toast")).toHaveTextContent(TOO_FEW_PLAYERS, { exact: false });
    await pressControl("Set B active");
    expect(getShownDeal()).toEqual(["C", "A", "B", "C"]);
  });

  test("is not offered as the dealer", async () => {
    await renderRound(buildRound({ names: FOUR_NAMES }));
    await pressInOrder("Set B inactive", "Set dealer");
    const names = screen.getAllByRole("radio").map(({ props }) => props.accessibilityLabel);
    expect(names).toEqual(["A", "C", "D"]);
  });
});

describe("the dealer", () => {
  test("set by hand is where the rotation goes on", async () => {
    await renderRound(buildRound({ names: FOUR_NAMES }));
    await pressInOrder("Set dealer", "B");
    expect(getShownDeal()).toEqual(["B", "C", "D", "A"]);
    await pressControl("Passed in");
    expect(getShownDeal()).toEqual(["C", "D", "A", "B"]);
  });

  test("of four cannot be the declarer, and the toast offers Set dealer", async () => {
    await renderRound(buildRound({ names: FOUR_NAMES }));
    await pressTile("D");
    expect(screen.getByText("D deals and sits this game out.")).toBeOnTheScreen();
    await pressInOrder("Set dealer", "A");
    expect(getShownDeal()).toEqual(["A", "B", "C", "D"]);
  });
});

describe("a late joiner", () => {
  test("takes the chosen seat, starts at 0 and changes the settlement mode", async () => {
    const app = await openLateJoiner(recordGames(buildRound(), buildNormalInput("A", "clubs")));
    await pressInOrder("Add D", "A", "Add to the round");
    expect(screen.getByTestId("toast")).toHaveTextContent(/Average to Games attended/);
    await pressControl("Back");
    expect(getShownDeal()).toEqual(["A", "D", "B", "C"]);
    expect(getShownTotals()).toEqual({ A: 74, B: 0, C: 0, D: 0 });
    expect((await readStoredRound(app)).settlementMode).toBe("gamesAttended");
  });

  test("can be a new player", async () => {
    await openLateJoiner(buildRound());
    await typeText("Who joins?", " Emil ");
    await pressControl("Add to the round");
    expect(getButton("Emil, seat 4")).toBeOnTheScreen();
  });

  test("cannot have the name of a seated player", async () => {
    await openLateJoiner(buildRound());
    await typeText("Who joins?", "a");
    await pressControl("Add to the round");
    expect(screen.getByText("There is already a player called A.")).toBeOnTheScreen();
  });

  test("cannot have the name of a seated player who was deleted from Players", async () => {
    await openLateJoiner(buildRound({ names: ["A", "B", "Gustav"] }));
    await typeText("Who joins?", "Gustav");
    await pressControl("Add to the round");
    expect(screen.getByText("There is already a player called Gustav.")).toBeOnTheScreen();
  });

  describe("under Bierlachs", () => {
    const round = recordGames(
      buildRound({ method: "bierlachs", bierlachsLimit: 301 }),
      buildNormalInput("A", "grand", { won: false }),
    );

    test("starts at the highest penalty", async () => {
      await openLateJoiner(round);
      await pressInOrder("Add D", "Add to the round", "Back");
      expect(getShownTotals()).toEqual({ A: 96, B: 0, C: 0, D: 96 });
    });

    test("can start at another penalty below the limit", async () => {
      await openLateJoiner(round);
      await typeText("Starting penalty", "301");
      await pressInOrder("Add D", "Add to the round");
      expect(screen.getByText("Enter a whole number from 0 to 300.")).toBeOnTheScreen();
      await typeText("Starting penalty", "50");
      await pressInOrder("Add to the round", "Back");
      expect(getShownTotals().D).toBe(50);
    });
  });

  test("is the only player who can be removed after a game", async () => {
    await openLateJoiner(recordGames(buildRound(), PASSED));
    await pressInOrder("Add D", "Add to the round");
    expect(getButton(/^Remove /)).toHaveAccessibleName("Remove D");
    await pressInOrder("Remove D", "Back");
    expect(getShownTotals()).toEqual({ A: 0, B: 0, C: 0 });
  });
});

test("seats are reordered without dragging, and earlier games stay as they are", async () => {
  await renderRound(buildRound({ names: FOUR_NAMES }));
  await enterGame("A", "Clubs", /^Won/);
  await pressInOrder("More", "Players and seats", "C, seat 3", "Move up", "Back");
  expect(getShownDeal()).toEqual(["A", "C", "B", "D"]);
  expect(await readGameRows()).toEqual(["#1 A: Clubs +24 (dealer D)"]);
});
