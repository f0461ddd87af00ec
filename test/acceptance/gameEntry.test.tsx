import { buildRound } from "@test/builders";
import { pressControl, renderRound } from "@test/renderApp";
import {
  enterGame,
  FOUR_NAMES,
  getBanner,
  getButton,
  getShownTotals,
  performSystemBack,
  pressInOrder,
  pressTile,
  readGameRows,
  setSwitch,
  typeCardPoints,
} from "@test/roundSteps";
import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

function listCheckedExtras() {
  return screen
    .queryAllByRole("checkbox", { checked: true })
    .map(({ props }) => props.accessibilityLabel);
}

async function openRamsch(roundOptions = {}) {
  const app = await renderRound(buildRound(roundOptions));
  await pressControl("Ramsch");
  return app;
}

describe("a declared game", () => {
  test("shows the live value of each game type", async () => {
    const expectedValues = {
      Diamonds: 18,
      Hearts: 20,
      Spades: 22,
      Clubs: 24,
      Grand: 48,
      Null: 23,
      "Null Hand": 35,
      "Null Ouvert": 46,
      "Null Ouvert Hand": 59,
    };
    await renderRound(buildRound());
    await pressTile("A");
    for (const [type, value] of Object.entries(expectedValues)) {
      await pressControl(type);
      expect(screen.getByTestId("game-value")).toHaveTextContent(`${value}`);
    }
  });

  test("Ouvert on a Grand with 4 switches the implied levels on and is worth 264", async () => {
    await renderRound(buildRound());
    await enterGame("A", "with 4", "Ouvert");
    expect(listCheckedExtras().sort()).toEqual([
      "Hand",
      "Ouvert",
      "Schneider",
      "Schneider announced",
      "Schwarz",
      "Schwarz announced",
    ]);
    expect(screen.getByTestId("game-value")).toHaveTextContent("264");
  });

  test("5+ offers up to 11 matadors, and Grand clamps them to 4", async () => {
    await renderRound(buildRound());
    await enterGame("A", "Clubs", "without 5+", "without 11");
    expect(screen.getByTestId("game-value")).toHaveTextContent("144");
    await pressControl("Grand");
    expect(screen.getByRole("radio", { name: "without 4" })).toBeChecked();
    expect(screen.getByTestId("game-value")).toHaveTextContent("120");
  });

  test("a Null game drops the levels and keeps Contra and Re", async () => {
    await renderRound(buildRound());
    await enterGame("A", "Schwarz", "Re", "Null", /^Won/);
    expect(await readGameRows()).toEqual(["#1 A: Null Re +92 (dealer C)"]);
  });

  test("an overbid game can only be lost, at the multiple that reaches the bid", async () => {
    await renderRound(buildRound({ method: "classic" }));
    await enterGame("A", "Hearts", "Overbid", "24");
    expect(getButton(/^Won/)).toBeDisabled();
    await pressControl(/^Lost/);
    expect(await readGameRows()).toEqual(["#1 A: Hearts overbid −60 (dealer C)"]);
  });

  test.each([
    ["classic", "Won, A +48", "Lost, A −96", { A: -96, B: 0, C: 0, D: 0 }],
    ["plus", "Won, A +48", "Lost, defenders +48", { A: 0, B: 48, C: 48, D: 0 }],
    ["minus", "Won, no points", "Lost, A −96", { A: -96, B: 0, C: 0, D: 0 }],
    ["seegerFabian", "Won, A +98", "Lost, A −146, others +30", { A: -146, B: 30, C: 30, D: 30 }],
    ["bierlachs", "Won, defenders +48", "Lost, A +96", { A: 96, B: 0, C: 0, D: 0 }],
  ])("under %s, the buttons say what they write", async (method, won, lost, expectedTotals) => {
    await renderRound(buildRound({ names: FOUR_NAMES, method }));
    await pressTile("A");
    expect(getButton(won)).toBeEnabled();
    await pressControl(lost);
    expect(getShownTotals()).toEqual(expectedTotals);
  });

  test("the header switches the declarer", async () => {
    await renderRound(buildRound());
    await enterGame("A", /Change the declarer/, "B", /^Won/);
    expect(getShownTotals()).toEqual({ A: 0, B: 98, C: 0 });
  });

  test("the system's back action closes the form and stays in the round", async () => {
    await renderRound(buildRound());
    await pressTile("A");
    await performSystemBack();
    expect(getShownTotals()).toEqual({ A: 0, B: 0, C: 0 });
  });

  test("a saved game is announced", async () => {
    await renderRound(buildRound());
    await enterGame("B", "Spades", /^Lost/);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Entered: B lost Spades −44",
    );
  });
});

describe("a Ramsch", () => {
  test.each([
    ["plus", -70],
    ["minus", -70],
    ["seegerFabian", -70],
    ["bierlachs", 70],
  ])("70/30/20 fills in the third number and counts under %s", async (method, expectedTotal) => {
    await openRamsch({ method });
    await typeCardPoints({ B: 30, C: 20 });
    expect(screen.getByLabelText("Card points of A")).toHaveProp("placeholder", "70");
    await pressControl("Save");
    expect(getShownTotals()).toEqual({ A: expectedTotal, B: 0, C: 0 });
  });

  test("cannot be saved unless the card points total 120", async () => {
    await openRamsch();
    await typeCardPoints({ A: 70, B: 30, C: 30 });
    expect(screen.getByText("The card points total 130, not 120.")).toBeOnTheScreen();
    expect(getButton("Save")).toBeDisabled();
  });

  test("0/60/60 with no trick costs both losers 120", async () => {
    await openRamsch();
    await typeCardPoints({ A: 0, B: 60 });
    expect(listCheckedExtras()).toEqual(["A took no trick"]);
    await pressControl("Save");
    expect(getShownTotals()).toEqual({ A: 0, B: -120, C: -120 });
    expect(getBanner().getByText("B and C lost Ramsch −120")).toBeOnTheScreen();
  });

  test("0/47/73 with a trick of 0 points is not doubled", async () => {
    await openRamsch();
    await typeCardPoints({ A: 0, B: 47 });
    await pressInOrder("A took no trick", "Save");
    expect(getShownTotals()).toEqual({ A: 0, B: 0, C: -73 });
  });

  test.each([
    ["Loses 240", -240],
    ["Durchmarsch: wins 120", 120],
  ])("with every trick needs a choice, such as %s", async (choice, expectedTotal) => {
    await openRamsch();
    await typeCardPoints({ B: 120 });
    expect(getButton("Save")).toBeDisabled();
    await pressInOrder(choice, "Save");
    expect(getShownTotals()).toEqual({ A: 0, B: expectedTotal, C: 0 });
  });

  test("becomes a normal Grand with Hand fixed after Grand Hand instead", async () => {
    await openRamsch();
    await setSwitch("Grand Hand instead", true);
    expect(screen.getByRole("checkbox", { name: "Hand", checked: true })).toBeDisabled();
    await pressInOrder("B", "with 2", /^Won/);
    expect(getShownTotals()).toEqual({ A: 0, B: 146, C: 0 });
  });

  test("labels its switch with the prop that the native control reads", async () => {
    await openRamsch();
    const label = "Grand Hand instead";
    expect(screen.getByLabelText(label)).toHaveProp("accessibilityLabel", label);
  });

  test("doubles with each push under Schieberamsch", async () => {
    await openRamsch({ schieberamsch: true });
    await typeCardPoints({ A: 70, B: 30 });
    await pressInOrder("2", "Save");
    expect(getShownTotals()).toEqual({ A: -280, B: 0, C: 0 });
  });

  test("asks before typed card points are discarded", async () => {
    const app = await openRamsch();
    await typeCardPoints({ A: 70 });
    await pressControl("Close");
    await app.answerDialog("Keep editing");
    expect(screen.getByLabelText("Card points of A")).toHaveDisplayValue("70");
  });
});

test("a round without house rules shows none of their controls", async () => {
  await renderRound(buildRound());
  await pressTile("A");
  expect(screen.queryByText(/60:60|Bock/)).toBeNull();
  await pressControl("Ramsch");
  expect(screen.getByLabelText("Card points of A")).toBeOnTheScreen();
  expect(screen.queryByText(/Pushes|Bock/)).toBeNull();
});
