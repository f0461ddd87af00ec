import { buildRound } from "@test/builders";
import { pressControl, renderApp, renderRound } from "@test/renderApp";
import { getSharedFile } from "@test/transferSteps";
import { screen } from "@testing-library/react-native";
import { parseExportFile } from "@/lib/import-export/parseExportFile";

const rounds = [
  buildRound({ id: "round-1", title: "Friday" }),
  buildRound({ id: "round-2", title: "Sunday" }),
];

function parseSharedRounds(app) {
  return parseExportFile(getSharedFile(app).text)._unsafeUnwrap().rounds;
}

async function exportAllRounds() {
  await pressControl("Settings");
  await pressControl(/^Export all rounds/);
}

describe("exporting one round", () => {
  test("works from Settings for a round with no games", async () => {
    const app = await renderApp({ rounds });
    await pressControl("Settings");
    await pressControl("Export one round");
    await pressControl(/^Sunday, .*0 games$/);
    expect(getSharedFile(app).fileName).toMatch(/^Wenzel-Sunday-2027-01-0\d\.json$/);
    expect(parseSharedRounds(app)).toEqual([rounds[1]]);
  });

  test("includes the unsaved games of the open round", async () => {
    const app = await renderRound(buildRound({ autoSave: false }));
    await pressControl("Passed in");
    await pressControl("More");
    await pressControl("Export round");
    expect(parseSharedRounds(app)[0].games).toHaveLength(1);
  });
});

describe("exporting all rounds", () => {
  test("shares every round", async () => {
    const app = await renderApp({ rounds });
    await exportAllRounds();
    expect(
      parseSharedRounds(app)
        .map(({ title }) => title)
        .sort(),
    ).toEqual(["Friday", "Sunday"]);
  });

  test("shows the date afterwards", async () => {
    await renderApp({ rounds });
    await exportAllRounds();
    expect(screen.getByText(/^Last export: \d Jan 2027$/)).toBeOnTheScreen();
  });

  test("says so if there are none", async () => {
    const app = await renderApp();
    await exportAllRounds();
    expect(screen.getByText("There are no rounds to export yet.")).toBeOnTheScreen();
    expect(app.services.sharing.shareFile).not.toHaveBeenCalled();
  });

  test("reports a share sheet that fails, and records no date", async () => {
    const app = await renderApp({ rounds });
    app.services.sharing.shareFile.mockRejectedValueOnce(new Error("No activity"));
    await exportAllRounds();
    expect(screen.getByText(/^The share sheet could not be opened/)).toBeOnTheScreen();
    expect(screen.getByText("Not exported yet")).toBeOnTheScreen();
  });
});

describe("exporting all rounds while one is unreadable", () => {
  async function exportWithUnreadableRound() {
    const app = await renderApp({ rounds });
    await app.storage.setItem("round:round-2", "{");
    await exportAllRounds();
    return app;
  }

  test("names the round before anything is shared", async () => {
    const app = await exportWithUnreadableRound();
    expect(app.getDialog()).toMatchObject({
      title: "1 round can’t be read",
      message: expect.stringContaining("Sunday"),
    });
    expect(app.services.sharing.shareFile).not.toHaveBeenCalled();
  });

  test("shares the rest, which does not count as a full export", async () => {
    const app = await exportWithUnreadableRound();
    await app.answerDialog("Export the rest");
    expect(parseSharedRounds(app)).toEqual([rounds[0]]);
    expect(screen.getByText("Not exported yet")).toBeOnTheScreen();
  });
});
