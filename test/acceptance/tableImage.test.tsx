import { buildNormalInput, buildRound, PASSED, recordGames } from "@test/builders";
import { pressControl, renderRound, waitUntilSettled } from "@test/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";

const HIDDEN = { includeHiddenElements: true };

function buildRoundOf(gameCount, overrides = {}) {
  const inputs = [buildNormalInput("A", "clubs"), ...Array(gameCount - 1).fill(PASSED)];
  return recordGames(buildRound(overrides), ...inputs);
}

async function startExport(round) {
  const app = await renderRound(round);
  await pressControl("Table");
  await pressControl("Export image");
  return app;
}

/** Jest computes no layout, so this sends the event on which the capture waits. */
async function finishExport() {
  fireEvent(screen.getByTestId("table-image", HIDDEN), "layout");
  await waitUntilSettled();
}

/** Returns the image's texts in drawing order, separated by "|". */
function getImageText() {
  return screen
    .getByTestId("table-image", HIDDEN)
    .findAll(({ type }) => type === "RNSVGTSpan")
    .map(({ props }) => props.content)
    .join("|");
}

it("check 10: Export image offers a PNG of the table in the share sheet", async () => {
  const { services } = await startExport(buildRoundOf(1, { title: "Friday Skat" }));
  await finishExport();
  expect(services.sharing.shareFile.mock.calls).toEqual([
    [
      {
        uri: await services.imageCapture.captureView.mock.results[0].value,
        fileName: expect.stringMatching(/^Wenzel-Friday-Skat-2027-01-0\d\.png$/),
        mimeType: "image/png",
      },
    ],
  ]);
});

it("writes each game's values, the running scores and the summary", async () => {
  const round = recordGames(
    buildRound(),
    buildNormalInput("A", "grand", { matadors: 2, hand: true }),
    buildNormalInput("A", "clubs", { won: false }),
  );
  await startExport(round);
  expect(getImageText()).toContain(
    "|1|Grand|24|2|×|+96|96|2|Clubs|12|1|−48|48|Game points|48|0|0|",
  );
  expect(getImageText()).toContain("|Total|48|40|40|");
});

it("adds a Bock column to a round with a Bock game", async () => {
  const queue = [{ id: "queue-1", kind: "bock", remainingDealCount: 3 }];
  await startExport(recordGames({ ...buildRound(), queue }, buildNormalInput("A", "clubs")));
  expect(getImageText()).toContain("|Re|Bock round|Won|Lost|A|B|C|1|Clubs|12|1|×|+48|48|");
});

it("exports a round with no games", async () => {
  const { services } = await startExport(buildRound());
  expect(getImageText()).toContain("|Total|0|0|0|");
  await finishExport();
  expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
});

it("fits 8 players and 60 games on one image of at most 4096 pixels a side", async () => {
  const { services } = await startExport(buildRoundOf(60, { names: [..."ABCDEFGH"] }));
  expect(getImageText()).toMatch(/\|A\|B\|C\|D\|E\|F\|G\|H\|1\|Clubs\|.*\|60\|passed\|/);
  await finishExport();
  const { pixelWidth, pixelHeight } = services.imageCapture.captureView.mock.calls[0][1];
  expect(Math.max(pixelWidth, pixelHeight)).toBeLessThanOrEqual(4096);
});

it("lets the user pick a page of a longer round, and carries the scores over", async () => {
  await startExport(buildRoundOf(62));
  await pressControl("Page 2 of 2, Games 61 to 62");
  expect(getImageText()).toContain("|Brought forward|24|0|0|61|passed|62|passed|Game points|");
});

it("is pending, and hidden from screen readers, until the image is shared", async () => {
  await startExport(buildRoundOf(1));
  expect(screen.getByRole("button", { name: "Export image" })).toBeBusy();
  expect(screen.queryByTestId("table-image")).toBeNull();
  await finishExport();
  expect(screen.getByRole("button", { name: "Export image" })).not.toBeBusy();
  expect(screen.queryByTestId("table-image", HIDDEN)).toBeNull();
});

it("reports a failed capture and shares nothing", async () => {
  const { services } = await startExport(buildRoundOf(1));
  services.imageCapture.captureView.mockRejectedValueOnce(new Error("Injected capture failure"));
  await finishExport();
  expect(screen.getByText(/^The image could not be created/)).toBeOnTheScreen();
  expect(services.sharing.shareFile).not.toHaveBeenCalled();
});
