import { buildPlayer } from "@test/builders";
import { countImportChanges } from "../countImportChanges";

const plan = {
  newRoundCount: 1,
  newGameCount: 10,
  newPlayers: [buildPlayer("A")],
  conflicts: [
    { localRound: { id: "longer-here", gameCount: 5 }, fileGameCount: 2 },
    { localRound: { id: "longer-in-file", gameCount: 1 }, fileGameCount: 7 },
  ],
};

describe("countImportChanges", () => {
  test("counts a conflict without a resolution as kept", () => {
    expect(countImportChanges(plan, {})).toEqual({
      roundCount: 3,
      gameCount: 19,
      newPlayerCount: 1,
      lostGameCount: 0,
    });
  });

  test("excludes a skipped round and its games", () => {
    const changes = countImportChanges(plan, { "longer-here": "skip" });
    expect(changes).toMatchObject({ roundCount: 2, gameCount: 17 });
  });

  test("does not offset one round's lost games with another round's additional games", () => {
    const resolutions = { "longer-here": "replace", "longer-in-file": "replace" };
    expect(countImportChanges(plan, resolutions).lostGameCount).toBe(3);
  });
});
