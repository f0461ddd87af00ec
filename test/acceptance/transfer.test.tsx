import { buildNormalInput, buildPlayer, buildRound, PASSED, recordGames } from "@test/builders";
import { getPlayerRow } from "@test/playerSteps";
import {
  openFirstRound,
  pressControl,
  pressElement,
  renderApp,
  waitUntilSettled,
} from "@test/renderApp";
import { buildExportText, getSharedFile, openImport, stubPickedFile } from "@test/transferSteps";
import { screen, within } from "@testing-library/react-native";
import { MAX_IMPORT_BYTE_COUNT } from "@/lib/import-export/limits";

const round = recordGames(
  buildRound({ title: "Friday" }),
  buildNormalInput("A", "grand", { matadors: 2, hand: true }),
  buildNormalInput("A", "clubs", { won: false }),
);
const longerRound = recordGames(round, PASSED);

async function readGameCounts(app) {
  const { summaries } = (await app.services.store.listRounds())._unsafeUnwrap();
  return summaries.map(({ gameCount }) => gameCount).sort();
}

test("check 12: a round that is exported, deleted and imported has identical totals", async () => {
  const app = await renderApp({ rounds: [round] });
  await pressControl("Settings");
  await pressControl("Export one round");
  await pressControl(/^Friday, .*2 games$/);
  await pressControl("Rounds");
  await pressControl(/^Delete/);
  await app.answerDialog("Delete");

  stubPickedFile(app, getSharedFile(app).text);
  await pressControl("Import a round file");
  await pressControl("Import");
  await pressControl("Show rounds");
  await openFirstRound();

  for (const name of [/^A, 48 points/, /^B, 40 points/, /^C, 40 points/]) {
    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  }
});

describe("a valid file", () => {
  test("is summarized before anything is written", async () => {
    const app = await renderApp({ players: [buildPlayer("A")] });
    const entries = app.storage.dumpEntries();
    await openImport(app, buildExportText([round]));
    expect(screen.getByText("B, C")).toBeOnTheScreen();
    expect(screen.getByText("1 player in the file is already on this phone.")).toBeOnTheScreen();
    expect(app.storage.dumpEntries()).toEqual(entries);
  });

  test("adds its players to the list", async () => {
    const app = await renderApp();
    await openImport(app, buildExportText([round]));
    await pressControl("Import");
    expect(screen.getByText(/^Imported 1 round with 2 games\./)).toBeOnTheScreen();
    await pressControl("Show rounds");
    await pressControl("Players");
    expect(getPlayerRow("B")).toHaveAccessibleName("B, 1 round");
  });

  test("shows progress and stays open while it is written", async () => {
    const app = await renderApp();
    await openImport(app, buildExportText([round]));
    app.storage.holdWrites();
    await pressControl("Import");
    await pressControl("Close");
    expect(screen.getByRole("progressbar", { name: "Importing" })).toBeOnTheScreen();
    app.storage.releaseWrites();
    await waitUntilSettled();
    expect(screen.getByText("Import complete")).toBeOnTheScreen();
  });

  test("adds no round if a write fails, and can be retried", async () => {
    const app = await renderApp();
    await openImport(app, buildExportText([round]));
    app.storage.failAtWrite(4);
    await pressControl("Import");
    expect(screen.getByText(/^Storage error: no round was added/)).toBeOnTheScreen();
    expect(await readGameCounts(app)).toEqual([]);
    await pressControl("Try again");
    await pressControl("Import");
    expect(await readGameCounts(app)).toEqual([2]);
  });
});

describe("a rejected file", () => {
  test("with a numeric player id names the player and changes nothing", async () => {
    const app = await renderApp({ rounds: [round] });
    const entries = app.storage.dumpEntries();
    await openImport(app, buildExportText([], [buildPlayer("D"), buildPlayer("E", { id: 7 })]));
    expect(
      screen.getByText(/^Player 2 of the file: “id” has the invalid value 7/),
    ).toBeOnTheScreen();
    expect(app.storage.dumpEntries()).toEqual(entries);
  });

  test("over the size limit is not read", async () => {
    const app = await renderApp();
    const readText = jest.fn();
    await openImport(app, "", { byteCount: MAX_IMPORT_BYTE_COUNT + 1, readText });
    expect(screen.getByText(/^The file is larger than 64 MB/)).toBeOnTheScreen();
    expect(readText).not.toHaveBeenCalled();
  });

  test("that cannot be read says so", async () => {
    const app = await renderApp();
    await openImport(app, "", { readText: () => Promise.reject(new Error("No such file")) });
    expect(screen.getByText(/^The file could not be read/)).toBeOnTheScreen();
  });

  test("can be exchanged for another one", async () => {
    const app = await renderApp();
    await openImport(app, "{");
    stubPickedFile(app, buildExportText([round]));
    await pressControl("Choose another file");
    await pressControl("Import");
    expect(await readGameCounts(app)).toEqual([2]);
  });
});

describe("a round that is already here", () => {
  async function openConflict(localRound, fileRound) {
    const app = await renderApp({ rounds: [localRound] });
    await openImport(app, buildExportText([fileRound]));
    return app;
  }

  test("is named with both game counts", async () => {
    await openConflict(round, longerRound);
    expect(screen.getByText(/^Friday · /)).toBeOnTheScreen();
    expect(screen.getByText("Here: 2 games · In the file: 3 games")).toBeOnTheScreen();
  });

  test("is kept beside the imported one by default", async () => {
    const app = await openConflict(round, longerRound);
    expect(screen.getByRole("radio", { name: "Keep both" })).toBeChecked();
    await pressControl("Import");
    expect(await readGameCounts(app)).toEqual([2, 3]);
  });

  test("can be replaced", async () => {
    const app = await openConflict(round, longerRound);
    await pressControl("Replace");
    await pressControl("Import");
    expect(await readGameCounts(app)).toEqual([3]);
  });

  test("is not replaced by a shorter one without confirmation", async () => {
    const app = await openConflict(longerRound, round);
    await pressControl("Replace");
    await pressControl("Import");
    expect(app.getDialog().message).toMatch(/1 game more than the file/);
    await app.answerDialog("Cancel");
    expect(await readGameCounts(app)).toEqual([3]);
  });

  test("leaves nothing to import if it is skipped", async () => {
    await openConflict(round, longerRound);
    await pressControl("Skip");
    expect(screen.getByRole("button", { name: "Nothing to import" })).toBeDisabled();
  });

  test("can differ from the choice for all rounds", async () => {
    const otherRound = buildRound({ id: "round-2", title: "Sunday" });
    const app = await renderApp({ rounds: [round, otherRound] });
    await openImport(app, buildExportText([longerRound, recordGames(otherRound, PASSED)]));
    await pressElement(within(screen.getByLabelText("For all of them")).getByText("Skip"));
    await pressElement(within(screen.getByLabelText(/^Sunday · /)).getByText("Replace"));
    await pressControl("Import");
    expect(await readGameCounts(app)).toEqual([1, 2]);
  });
});
