import {
  buildNormalInput,
  buildRamschInput,
  buildRound,
  PASSED,
  recordGames,
} from "@test/builders";
import { getGameOutcome, listSpecialRounds } from "../gameOutcome";

const DURCHMARSCH = { noTrickPlayerIds: ["A", "C"], durchmarsch: true };

test.each([
  ["a won game, without the bonus", buildNormalInput("B", "clubs"), ["B"], 24],
  ["a lost game, doubled", buildNormalInput("B", "clubs", { won: false }), ["B"], -48],
  ["a tied Ramsch", buildRamschInput({ C: 50, B: 20, A: 50 }), ["A", "C"], -50],
  ["a Durchmarsch", buildRamschInput({ A: 0, B: 120, C: 0 }, DURCHMARSCH), ["B"], 120],
  ["a passed deal", PASSED, [], 0],
])("getGameOutcome describes %s", (_name, input, playerIds, signedValue) => {
  const [game] = recordGames(buildRound(), input).games;
  expect(getGameOutcome(game)).toEqual({ playerIds, signedValue });
});

test.each([
  [{}, []],
  [{ bock: true }, ["bock"]],
  [{ bock: true, ramschRound: true }, ["bock", "ramsch"]],
])("listSpecialRounds(%j) is %j", (game, expected) => {
  expect(listSpecialRounds(game)).toEqual(expected);
});
