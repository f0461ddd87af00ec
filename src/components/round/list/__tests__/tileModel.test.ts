import { buildNormalInput, buildRound, recordGames } from "@test/builders";
import { buildTileModels, sortNextGameFirst } from "../tileModel";

const NAMES = ["A", "B", "C", "D", "E", "F"];
const LOST_CLUBS = buildNormalInput("A", "clubs", { won: false });

test("tiles have the seats of the next game", () => {
  const round = { ...buildRound({ names: NAMES }), inactive: ["B"] };
  expect(
    buildTileModels(round).map(({ state, seat, isDealer }) => [state, seat, isDealer]),
  ).toEqual([
    ["seated", "front", false],
    ["inactive", undefined, false],
    ["seated", "middle", false],
    ["seated", "back", false],
    ["waiting", undefined, false],
    ["waiting", undefined, true],
  ]);
});

test("nobody leads before the first game", () => {
  expect(buildTileModels(buildRound()).filter(({ isLeader }) => isLeader)).toEqual([]);
});

test("a tile has the total and the change by the last game", () => {
  const [tile] = buildTileModels(
    recordGames(buildRound(), LOST_CLUBS, buildNormalInput("A", "grand", { matadors: 4 })),
  );
  expect(tile).toMatchObject({
    total: -98 + 170,
    lastDelta: 170,
    isLastDeltaGood: true,
    isLeader: true,
    limitFraction: null,
  });
});

test("a Bierlachs penalty is bad and counts towards the limit", () => {
  const [tile] = buildTileModels(recordGames(buildRound({ method: "bierlachs" }), LOST_CLUBS));
  expect(tile).toMatchObject({
    lastDelta: 48,
    isLastDeltaGood: false,
    isLeader: false,
    limitFraction: 48 / 501,
  });
});

test("sortNextGameFirst orders the three seats, the dealer, then the rest", () => {
  const tiles = sortNextGameFirst(buildTileModels(buildRound({ names: NAMES, dealerId: "D" })));
  expect(tiles.map(({ playerId }) => playerId)).toEqual(["E", "F", "A", "D", "B", "C"]);
});
