import {
  buildNormalInput,
  buildPlayer,
  buildRamschInput,
  buildRound,
  recordGames,
} from "@test/builders";
import { pressControl, renderApp, renderRound } from "@test/renderApp";
import {
  enterGame,
  FOUR_NAMES,
  getBanner,
  getShownDeal,
  getShownTotals,
  pressInOrder,
  pressTile,
  readGameRows,
  readStoredRound,
  restartRound,
} from "@test/roundSteps";
import { screen } from "@testing-library/react-native";

async function startRound(names, ...optionNames) {
  const app = await renderApp({ players: names.map((name) => buildPlayer(name)) });
  await pressInOrder("New round", ...names.map((name) => `Add ${name}`), ...optionNames, "Start");
  await app.answerDialog("Yes");
  return app;
}

/** A's penalty is 240 + 50. */
function buildRoundNearLimit() {
  return recordGames(
    buildRound({ method: "bierlachs", bierlachsLimit: 301 }),
    buildNormalInput("A", "grand", { matadors: 4, won: false }),
    buildRamschInput({ A: 50, B: 40, C: 30 }),
  );
}

describe("acceptance checks", () => {
  test("1: a fresh install shows the empty state", async () => {
    await renderApp();
    expect(screen.getByText("No rounds yet")).toBeOnTheScreen();
  });

  test("3: a won Grand Hand with 2 is worth 96 and scores 146 under Seeger-Fabian", async () => {
    await startRound(["A", "B", "C"], "Seeger-Fabian");
    await enterGame("A", "with 2", "Hand");
    expect(screen.getByTestId("game-value")).toHaveTextContent("96");
    await pressControl(/^Won/);
    expect(getShownTotals()).toEqual({ A: 146, B: 0, C: 0 });
    expect(getBanner().getByText("A won Grand 96")).toBeOnTheScreen();
  });

  test("4: a lost Clubs with 1 costs 98 and gives each other player 40", async () => {
    const grandHand = buildNormalInput("A", "grand", { matadors: 2, hand: true });
    await renderRound(recordGames(buildRound(), grandHand));
    await enterGame("A", "Clubs", /^Lost/);
    expect(getShownTotals()).toEqual({ A: 146 - 98, B: 40, C: 40 });
    expect(getBanner().getByText("A lost Clubs −48")).toBeOnTheScreen();
  });

  test("5: the dealer of four players sits out", async () => {
    await startRound(FOUR_NAMES, "D");
    expect(getShownDeal()).toEqual(["D", "A", "B", "C"]);
  });

  test("6: an inactive player is skipped and keeps their total", async () => {
    const round = buildRound({ names: FOUR_NAMES, dealerId: "C" });
    await renderRound(recordGames(round, buildNormalInput("B", "clubs")));
    await pressControl("Set B inactive");
    expect(getShownDeal()).toEqual(["D", "A", "C", "D"]);
    await enterGame("A", "Clubs", /^Lost/);
    expect(getShownTotals()).toEqual({ A: -98, B: 74, C: 40, D: 40 });
    expect(getShownDeal()).toEqual(["A", "C", "D", "A"]);
  });

  test("7: a passed deal adds a row with 0 points and moves the dealer on", async () => {
    await renderRound(buildRound());
    await pressControl("Passed in");
    expect(getShownTotals()).toEqual({ A: 0, B: 0, C: 0 });
    expect(getShownDeal()).toEqual(["A", "B", "C", "A"]);
    expect(await readGameRows()).toEqual(["#1 passed 0 (dealer C)"]);
  });

  test("8: reaching the Bierlachs limit finishes the round and locks entry", async () => {
    const app = await renderRound(buildRoundNearLimit());
    expect(getShownTotals().A).toBe(290);
    await enterGame("A", /^Lost/);
    expect(getShownTotals().A).toBe(386);
    expect(screen.getByText("A buys the beer")).toBeOnTheScreen();
    expect((await readStoredRound(app)).status).toBe("finished");
    expect(screen.queryByTestId("tile-A")).toBeNull();
    expect(screen.queryByRole("button", { name: "Passed in" })).toBeNull();
    await pressInOrder("Table", "Enter a game for B");
    expect(screen.getByTestId("toast")).toHaveTextContent(/The round is finished\./);
  });

  test("9: with auto-save on, a game survives a force-quit", async () => {
    const app = await startRound(["A", "B", "C"]);
    await enterGame("B", "Hearts", /^Won/);
    await restartRound(app);
    expect(await readGameRows()).toEqual(["#1 B: Hearts +20 (dealer C)"]);
  });
});

describe("an open round", () => {
  test.each(["List", "Table", "Games"])(
    "opens on %s without games, with the banner",
    async (tab) => {
      await renderRound(buildRound());
      await pressControl(tab);
      expect(screen.getByRole("tab", { name: tab })).toBeSelected();
      expect(getBanner().getByText("No games yet")).toBeOnTheScreen();
    },
  );

  test("shows the banner on Game entry", async () => {
    await renderRound(buildRound());
    await pressTile("A");
    expect(getShownDeal()).toEqual(["C", "A", "B", "C"]);
  });

  test("keeps the screen awake until it is left", async () => {
    const { keepAwake } = (await renderRound(buildRound())).services;
    expect(keepAwake.activate).toHaveBeenCalledTimes(1);
    expect(keepAwake.deactivate).not.toHaveBeenCalled();
    await pressControl("Back");
    expect(keepAwake.deactivate).toHaveBeenCalledTimes(1);
  });

  test("reopens when the game that reached the Bierlachs limit is undone", async () => {
    const lostGrand = buildNormalInput("A", "grand", { won: false });
    await renderRound(recordGames(buildRoundNearLimit(), lostGrand));
    await pressControl("Undo last game");
    expect(screen.getByTestId("tile-A")).toHaveAccessibleName(/^A, 290 points/);
  });

  test("leads from the final ranking to Settlement", async () => {
    await renderRound(recordGames(buildRound(), buildNormalInput("B", "grand")));
    await pressInOrder("More", "Finish round");
    expect(screen.getByText("B won with 98")).toBeOnTheScreen();
    await pressControl("Settlement");
    expect(screen.getByText(/^Who pays whom/i)).toBeOnTheScreen();
  });
});

describe("the Rounds list", () => {
  const rounds = [
    buildRound({ id: "older", title: "Older", createdAt: "2026-12-01T12:00:00.000Z" }),
    buildRound({ id: "newer", title: "Newer", createdAt: "2026-12-08T12:00:00.000Z" }),
  ];

  test("shows date, names, method and game count, newest first", async () => {
    await renderApp({ rounds });
    const [first, second] = screen.getAllByTestId("round-card");
    expect(first).toHaveAccessibleName(/^Newer.*A, B, C, 8 Dec 2026 · Seeger-Fabian · 0 games/);
    expect(second).toHaveAccessibleName(/^Older/);
  });

  test("shows a new game after going back", async () => {
    await renderRound(buildRound());
    await enterGame("A", /^Won/);
    await pressControl("Back");
    expect(screen.getByTestId("round-card")).toHaveAccessibleName(/1 game, A leads with 98$/);
  });

  test("reads no round at start-up", async () => {
    const { storage, restart } = await renderApp({ rounds });
    const readCount = storage.getReadKeys().length;
    await restart();
    const startUpKeys = storage.getReadKeys().slice(readCount);
    expect(startUpKeys).toContain("rounds:index");
    expect(startUpKeys.filter((key) => key.startsWith("round:"))).toEqual([]);
  });

  test("deletes a round after a confirmation", async () => {
    const app = await renderApp({ rounds });
    await pressControl("Delete Newer");
    await app.answerDialog("Delete");
    expect(screen.getByTestId("round-card")).toHaveAccessibleName(/^Older/);
    expect(app.storage.dumpEntries()).not.toHaveProperty(["round:newer"]);
  });

  test("keeps a round whose deletion is cancelled", async () => {
    const app = await renderApp({ rounds });
    await pressControl("Delete Newer");
    await app.answerDialog("Cancel");
    expect(screen.getAllByTestId("round-card")).toHaveLength(2);
  });

  test("reports a failed deletion and keeps the round", async () => {
    const app = await renderApp({ rounds });
    app.storage.failWrites();
    await pressControl("Delete Newer");
    await app.answerDialog("Delete");
    expect(screen.getByText("Not deleted: storage error")).toBeOnTheScreen();
    expect(screen.getAllByTestId("round-card")).toHaveLength(2);
  });
});
