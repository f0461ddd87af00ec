import { buildNormalInput, buildRound, PASSED, recordGames } from "@test/builders";
import { finishRound, queueSpecialRound } from "../../round/roundActions";
import { createEntryAction, openEntryForm } from "../entryTarget";

const round = recordGames(
  buildRound({ names: ["A", "B", "C", "D"] }),
  buildNormalInput("A", "clubs"),
);
const gameId = round.games[0].id;
const INSERTION = { mode: "insert", beforeGameId: gameId, dealerId: "B" };

describe("openEntryForm", () => {
  test.each([
    [{ mode: "record", declarerId: "B" }, "normal", "B", ["B", "C", "D"]],
    [{ mode: "record" }, "ramsch", null, ["B", "C", "D"]],
    [{ mode: "edit", gameId }, "normal", "A", ["A", "B", "C"]],
    [INSERTION, "normal", null, ["C", "D", "A"]],
  ])("opens %j", (target, kind, declarerId, seatIds) => {
    expect(openEntryForm(round, target)).toMatchObject({ kind, declarerId, deal: { seatIds } });
  });

  test("opens on Ramsch during a Ramsch round", () => {
    const queued = queueSpecialRound(round, "queued", "ramsch")._unsafeUnwrap();
    expect(openEntryForm(queued, { mode: "record", declarerId: "B" }).kind).toBe("ramsch");
  });

  test("throws for an unknown gameId", () => {
    expect(() => openEntryForm(round, { mode: "edit", gameId: "unknown" })).toThrow(
      "gameId unknown",
    );
  });

  test("throws for a new game in a finished round", () => {
    const finished = finishRound(round)._unsafeUnwrap();
    expect(() => openEntryForm(finished, { mode: "record" })).toThrow("roundFinished");
  });
});

test.each([
  [{ mode: "record" }, ["clubs by D", "passed by A"]],
  [{ mode: "edit", gameId }, ["passed by D"]],
  [INSERTION, ["passed by B", "clubs by D"]],
])("createEntryAction writes to %j", (target, expectedRows) => {
  const { deal } = openEntryForm(round, target);
  const action = createEntryAction(target, { input: PASSED, deal, newGameId: "new" });
  const { games } = action(round)._unsafeUnwrap();
  expect(games.map(({ type, dealerId }) => `${type} by ${dealerId}`)).toEqual(expectedRows);
});
