import { buildNormalInput, buildRound, PASSED, recordGames } from "@test/builders";
import { pressControl, renderApp, renderRound, typeText } from "@test/renderApp";
import {
  enterGame,
  FIVE_NAMES,
  getBanner,
  getButton,
  getShownDeal,
  getShownTotals,
  pressInOrder,
  pressTile,
  readGameRows,
  readStoredRound,
  readTotals,
  selectGameOption,
  setSwitch,
  typeCardPoints,
} from "@test/roundSteps";
import { screen } from "@testing-library/react-native";
import { queueSpecialRound } from "@/lib/round/roundActions";

const WON_CLUBS = buildNormalInput("A", "clubs");

function buildQueuedRound(kind, options = {}) {
  const round = buildRound({ method: "classic", ...options });
  return queueSpecialRound(round, "queued", kind)._unsafeUnwrap();
}

describe("a Bock round", () => {
  test("doubles a passed deal that is edited into a game", async () => {
    await renderRound(recordGames(buildQueuedRound("bock"), PASSED));
    await selectGameOption(1, "Edit game");
    await pressInOrder("A", "Clubs", /^Won/);
    expect(await readTotals()).toEqual({ A: 48, B: 0, C: 0 });
  });

  test("started by hand doubles the value but not the bonus", async () => {
    await renderRound(buildRound());
    await pressInOrder("More", "Start a Bock round");
    expect(getBanner().getByText("Bock: 3 left")).toBeOnTheScreen();
    await enterGame("A", "Clubs");
    expect(screen.getByText("with 1, game 2 × 12, Bock × 2")).toBeOnTheScreen();
    await pressControl(/^Won/);
    expect(getShownTotals().A).toBe(48 + 50);
    expect(getBanner().getByText("Bock: 2 left")).toBeOnTheScreen();
  });

  test("does not double the game after it", async () => {
    await renderRound(recordGames(buildQueuedRound("bock"), WON_CLUBS, WON_CLUBS));
    await enterGame("B", "Clubs", /^Won/);
    await enterGame("B", "Clubs", /^Won/);
    expect((await readGameRows()).slice(2)).toEqual([
      "#3 B: Clubs +48 (dealer B), Bock round",
      "#4 B: Clubs +24 (dealer C)",
    ]);
  });

  test("still ends when the dealer of its first game is set inactive", async () => {
    await renderRound(
      recordGames(buildQueuedRound("bock", { names: ["A", "B", "C", "D"] }), WON_CLUBS),
    );
    await pressControl("Set D inactive");
    for (const name of ["A", "B", "C"]) await enterGame(name, "Clubs", /^Won/);
    expect(getBanner().queryByText(/Bock/)).toBeNull();
    expect(getShownTotals()).toEqual({ A: 96, B: 48, C: 48, D: 0 });
  });

  test("resumes when its last game is undone", async () => {
    await renderRound(recordGames(buildQueuedRound("bock"), WON_CLUBS, WON_CLUBS, WON_CLUBS));
    await pressControl("Undo last game");
    expect(getBanner().getByText("Bock: 1 left")).toBeOnTheScreen();
  });

  test("can be cancelled by hand", async () => {
    await renderRound(buildQueuedRound("bock"));
    await pressInOrder("More", /^Cancel the Bock round/);
    await enterGame("A", "Clubs", /^Won/);
    expect(getShownTotals().A).toBe(24);
  });

  test("keeps its length when an edit clears a game's Bock flag", async () => {
    await renderRound(recordGames(buildQueuedRound("bock"), WON_CLUBS));
    await selectGameOption(1, "Edit game");
    await pressInOrder("Bock", /^Won/);
    expect((await readTotals()).A).toBe(24);
    expect(getBanner().getByText("Bock: 2 left")).toBeOnTheScreen();
  });

  test("follows a 60:60 once that trigger is switched on", async () => {
    await renderRound(buildRound({ method: "classic" }));
    await pressInOrder("More", "House rules");
    await setSwitch("60:60", true);
    await setSwitch("Ramsch round after Bock", true);
    await pressControl("Back");
    await enterGame("A", "60:60");
    expect(getButton(/^Won/)).toBeDisabled();
    await pressControl(/^Lost/);
    expect(getShownTotals().A).toBe(-96);
    expect(getBanner().getByText("Bock: 3 left")).toBeOnTheScreen();
    expect(getBanner().getByText("then 3 Ramsch")).toBeOnTheScreen();
  });
});

describe("a Ramsch round", () => {
  test("opens entry on Ramsch", async () => {
    await renderRound(buildQueuedRound("ramsch"));
    await pressTile("A");
    await typeCardPoints({ A: 20, B: 70 });
    await pressControl("Save");
    expect(getShownTotals()).toEqual({ A: 0, B: -70, C: 0 });
    expect(getBanner().getByText("Ramsch: 2 left")).toBeOnTheScreen();
  });

  test("repeats the deal after a Grand Hand", async () => {
    await renderRound(buildQueuedRound("ramsch"));
    await pressTile("B");
    await setSwitch("Grand Hand instead", true);
    await pressControl(/^Won/);
    expect(getShownTotals()).toEqual({ A: 0, B: 72, C: 0 });
    expect(getShownDeal()[0]).toBe("C");
    expect(getBanner().getByText("Ramsch: 3 left")).toBeOnTheScreen();
  });
});

test("the official five-player table seats the fourth player and pays a bonus of 24", async () => {
  await renderRound(buildRound({ names: FIVE_NAMES, officialFivePlayerTable: true }));
  expect(getShownDeal()).toEqual(["E", "A", "B", "D"]);
  await enterGame("D", "Clubs", /^Lost/);
  expect(getShownTotals()).toEqual({ A: 24, B: 24, C: 24, D: -98, E: 24 });
});

describe("a list length", () => {
  test("shows the progress in the header", async () => {
    await renderRound(recordGames(buildRound(), PASSED));
    await pressInOrder("More", "House rules", "48", "Back");
    expect(screen.getByText("Seeger-Fabian · 1 of 48")).toBeOnTheScreen();
  });

  test.each([
    ["Finish round", "finished"],
    ["Keep playing", "open"],
  ])("offers %s after the last game", async (answer, expectedStatus) => {
    const app = await renderRound(buildRound({ listLength: 2 }));
    await pressControl("Passed in");
    expect(app.getDialog()).toBeUndefined();
    await enterGame("A", /^Won/);
    await app.answerDialog(answer);
    expect((await readStoredRound(app)).status).toBe(expectedStatus);
  });
});

describe("Title and rate", () => {
  async function openDetails() {
    const app = await renderRound(buildRound());
    await pressInOrder("More", "Title and rate");
    return app;
  }

  test("changes both during the round", async () => {
    const app = await openDetails();
    await typeText("Title", " Friday Skat ");
    await pressInOrder("1/4 cent", "Save");
    expect(screen.getByRole("heading", { name: "Friday Skat" })).toBeOnTheScreen();
    expect(await readStoredRound(app)).toMatchObject({ rateCents: 1, rateDivisor: 4 });
  });

  test("rejects an invalid rate", async () => {
    const app = await openDetails();
    await typeText("Rate per point", "0.33");
    await pressControl("Save");
    expect(screen.getByText(/^Enter 0 to 999 cents/)).toBeOnTheScreen();
    expect(await readStoredRound(app)).toMatchObject({ rateCents: 1, rateDivisor: 1 });
  });

  test("asks before a typed title is discarded", async () => {
    const app = await openDetails();
    await typeText("Title", "Friday Skat");
    await pressControl("Close");
    expect(app.getDialog().title).toBe("Discard your changes?");
  });
});

describe("the language", () => {
  test("of a German phone is used on the round screens", async () => {
    await renderRound(buildRound(), { languageTags: ["de-DE"] });
    for (const seat of ["Geber", "Vorhand", "Mittelhand", "Hinterhand"]) {
      expect(getBanner().getByText(seat)).toBeOnTheScreen();
    }
    await enterGame("A", "Kreuz", "ohne 2", "Schneider angesagt", "Kontra", /^Gewonnen/);
    expect(getBanner().getByText("A gewinnt Kreuz 144")).toBeOnTheScreen();
    await pressInOrder("Eingepasst", "Spiele");
    expect(
      getButton("#1 A: Kreuz Hand Schneider angesagt Kontra +144 (Geber C)"),
    ).toBeOnTheScreen();
    expect(getButton("#2 eingepasst 0 (Geber A)")).toBeOnTheScreen();
  });

  test.each([
    [["fr-FR", "de-CH"], "Noch keine Runden"],
    [["fr-FR"], "No rounds yet"],
  ])("follows the phone's preferences %j", async (languageTags, expectedText) => {
    await renderApp({ languageTags });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
