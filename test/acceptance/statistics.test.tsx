import { buildNormalInput, buildPlayer, buildRound, PASSED, recordGames } from "@test/builders";
import { pressControl, renderApp, renderRound } from "@test/renderApp";
import { screen } from "@testing-library/react-native";

/** Totals: A 48, B 40 and C 40. */
function buildPlayedRound(overrides = {}) {
  return recordGames(
    buildRound(overrides),
    buildNormalInput("A", "grand", { matadors: 2, hand: true }),
    buildNormalInput("A", "clubs", { won: false }),
    PASSED,
  );
}

describe("round statistics", () => {
  async function renderStatistics(round) {
    await renderRound(round);
    await pressControl("More");
    await pressControl("Statistics");
  }

  it("open with no games", async () => {
    await renderStatistics(buildRound());
    expect(screen.getByText(/appear here after the first game/)).toBeOnTheScreen();
  });

  it("summarize the chart for screen readers", async () => {
    await renderStatistics(buildPlayedRound());
    const name = /^Chart of 3 games\. A: now 48, highest 146, lowest 0\. B: now 40/;
    expect(screen.getByRole("img", { name })).toBeOnTheScreen();
  });

  it("show each declarer's record and the best game", async () => {
    await renderStatistics(buildPlayedRound());
    expect(screen.getByLabelText("A, won 1 of 2 · best 96")).toBeOnTheScreen();
    expect(screen.getByLabelText("B, no game yet")).toBeOnTheScreen();
    expect(screen.getByText("A · Game 1")).toBeOnTheScreen();
  });

  it("count the game types", async () => {
    await renderStatistics(buildPlayedRound());
    const labels = screen.getAllByLabelText(/, 1 game$/).map(({ props }) => props["aria-label"]);
    expect(labels).toEqual(["Grand, 1 game", "Clubs, 1 game", "Passed in, 1 game"]);
  });
});

describe("player statistics", () => {
  async function openPlayerA() {
    await pressControl(/^Players/);
    await pressControl(/^A\b(?!dd)/);
  }

  it("open for a player with no rounds", async () => {
    await renderApp({ players: [buildPlayer("A")] });
    await openPlayerA();
    expect(screen.getByText(/^Start a round with A/)).toBeOnTheScreen();
  });

  it("add up the player's rounds, with one amount per currency symbol", async () => {
    const dollarRound = buildPlayedRound({ id: "round-2", currency: "$", rateCents: 3 });
    await renderApp({ rounds: [buildPlayedRound(), dollarRound] });
    await openPlayerA();
    for (const label of ["Rounds, 2", "Games as declarer, 4", "Win rate, 50%"]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
    expect(screen.getByText("+€0.06")).toBeOnTheScreen();
    expect(screen.getByText("+$0.16")).toBeOnTheScreen();
  });

  it("read only the player's rounds", async () => {
    const otherRound = buildRound({ id: "round-2", names: ["B", "C", "D"] });
    const { storage } = await renderApp({ rounds: [buildPlayedRound(), otherRound] });
    await openPlayerA();
    const roundKeys = storage.getReadKeys().filter((key) => key.startsWith("round:"));
    expect(roundKeys).toEqual(["round:round-1"]);
  });

  it("say that an unreadable round is left out", async () => {
    const rounds = [buildPlayedRound(), buildPlayedRound({ id: "round-2" })];
    const { storage } = await renderApp({ rounds });
    await storage.setItem("round:round-2", "{");
    await openPlayerA();
    expect(screen.getByText("1 round could not be read and is left out.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Round, 1")).toBeOnTheScreen();
  });

  it("offer a retry after a failed read", async () => {
    const { storage } = await renderApp({ rounds: [buildPlayedRound()] });
    storage.failReads("round:round-1");
    await openPlayerA();
    storage.clearFaults();
    await pressControl("Try again");
    expect(screen.getByLabelText("Round, 1")).toBeOnTheScreen();
  });

  it("open a recent round, and reflect its changes afterwards", async () => {
    await renderApp({ rounds: [buildPlayedRound({ title: "Friday" })] });
    await openPlayerA();
    await pressControl(/^Friday/);
    await pressControl("Undo last game");
    await pressControl("Undo last game");
    await pressControl("Back");
    expect(screen.getByLabelText("Win rate, 100%")).toBeOnTheScreen();
  });

  it("close when the player is deleted in the editor", async () => {
    const app = await renderApp({ players: [buildPlayer("A")] });
    await openPlayerA();
    await pressControl("Edit");
    await pressControl("Delete player");
    await app.answerDialog("Delete");
    expect(screen.getByText("No players yet")).toBeOnTheScreen();
  });
});
