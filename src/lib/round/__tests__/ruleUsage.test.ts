import { buildNormalInput, buildRound, recordGames } from "@test/builders";
import { updateGame } from "../gameActions";
import { NO_HOUSE_RULES, queueSpecialRound } from "../roundActions";
import { countHouseRules, usesBock } from "../ruleUsage";

const WON_CLUBS = buildNormalInput("A", "clubs");

function buildQueuedRound(kind) {
  return queueSpecialRound(buildRound(), "queued", kind)._unsafeUnwrap();
}

describe("usesBock", () => {
  const playedRound = { ...recordGames(buildQueuedRound("bock"), WON_CLUBS), queue: [] };
  const editedRound = updateGame(playedRound, playedRound.games[0].id, WON_CLUBS, { bock: false });

  test.each([
    ["no house rules", buildRound(), false],
    ["a queued Ramsch round", buildQueuedRound("ramsch"), false],
    ["a trigger", buildRound({ bockTriggers: ["re"] }), true],
    ["a queued Bock round", buildQueuedRound("bock"), true],
    ["a Bock game", playedRound, true],
    ["a game whose Bock flag was cleared", editedRound._unsafeUnwrap(), true],
  ])("with %s", (_name, round, expected) => {
    expect(usesBock(round)).toBe(expected);
  });
});

test.each([
  [{}, 0],
  [{ listLength: 36, schieberamsch: true }, 2],
  [{ officialFivePlayerTable: true, ramschAfterBock: true, bockTriggers: ["re", "lostContra"] }, 4],
])("countHouseRules(%j) is %i", (rules, expected) => {
  expect(countHouseRules({ ...NO_HOUSE_RULES, ...rules })).toBe(expected);
});
