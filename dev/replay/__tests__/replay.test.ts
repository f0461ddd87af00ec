import { spawnSync } from "node:child_process";
import { buildNormalInput, buildRound, recordGames } from "@test/builders";
import { replayRound } from "../replayRound";

const round = recordGames(
  buildRound(),
  buildNormalInput("A", "grand", { matadors: 2, hand: true }),
  buildNormalInput("A", "clubs", { won: false }),
);
const report = { gameValues: [96, 24], playerTotals: [48, 40, 40], amountsCents: [6, -3, -3] };

function runCommand(fileName) {
  const options = { cwd: `${__dirname}/../../../test/fixtures`, encoding: "utf8" };
  return spawnSync("npm", ["run", "--silent", "replay", "--", fileName], options);
}

test("reports the values, totals and amounts of a round", () => {
  expect(replayRound(round)).toEqual({ ...report, mismatchCount: 0 });
});

test.each([{ value: 95 }, { scoreDelta: { A: 146, B: 1, C: 0 } }])(
  "counts a stored %j as a mismatch and reports the re-scored numbers",
  (changes) => {
    const games = [{ ...round.games[0], ...changes }, round.games[1]];
    expect(replayRound({ ...round, games })).toEqual({ ...report, mismatchCount: 1 });
  },
);

test("the command reads a path relative to the caller's directory", () => {
  const { status, stdout } = runCommand("skatpad-1.json");
  expect(status).toBe(0);
  expect(JSON.parse(stdout).rounds[0]).toEqual({
    gameValues: [96, 30, 0, 24, 46, 584, 120],
    playerTotals: [216, 46, -60, -632],
    amountsCents: [647, 307, 95, -1049],
    mismatchCount: 0,
  });
});

test("the command exits 1 with the cause of a rejection", () => {
  expect(runCommand("stored-keys-1.json")).toMatchObject({
    status: 1,
    stdout: "",
    stderr: 'format is missing. Expected "skatpad-1".\n',
  });
});
