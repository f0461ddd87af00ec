import { buildNormalInput, buildRound, recordGames } from "@test/builders";
import { addPlayerRound, EMPTY_PLAYER_STATISTICS } from "../playerStatistics";

function buildPlayedRound(input, overrides = {}) {
  return recordGames(buildRound({ method: "classic", ...overrides }), input);
}

function computeStatistics(...rounds) {
  return rounds.reduce(
    (statistics, round) => addPlayerRound(statistics, round, "A"),
    EMPTY_PLAYER_STATISTICS,
  );
}

const WON_CLUBS = buildNormalInput("A", "clubs");
const LOST_CLUBS = buildNormalInput("A", "clubs", { won: false });

test("counts add up over rounds", () => {
  const statistics = computeStatistics(buildPlayedRound(WON_CLUBS), buildPlayedRound(LOST_CLUBS));
  expect(statistics).toMatchObject({ roundCount: 2, gameCount: 2, wonCount: 1 });
});

test("the best game carries the date of its round", () => {
  const createdAt = "2026-05-01T19:00:00.000Z";
  const statistics = computeStatistics(
    buildPlayedRound(WON_CLUBS),
    buildPlayedRound(buildNormalInput("A", "grand"), { createdAt }),
    buildPlayedRound(WON_CLUBS),
  );
  expect(statistics).toMatchObject({ bestGame: { value: 48 }, bestGameTimestamp: createdAt });
});

test("money is summed per currency symbol, at each round's own rate", () => {
  const { balances } = computeStatistics(
    buildPlayedRound(WON_CLUBS),
    buildPlayedRound(LOST_CLUBS, { currency: "CHF" }),
    buildPlayedRound(WON_CLUBS, { rateCents: 5 }),
  );
  expect(balances).toEqual([
    { currency: "€", amountCents: 16 + 80, roundCount: 2 },
    { currency: "CHF", amountCents: -32, roundCount: 1 },
  ]);
});

test("a round at a rate of 0 adds no balance", () => {
  expect(computeStatistics(buildPlayedRound(WON_CLUBS, { rateCents: 0 })).balances).toEqual([]);
});

test("a round without games has no rank", () => {
  expect(computeStatistics(buildRound()).recentRounds).toMatchObject([{ rank: null }]);
});

test("only the first ten rounds are listed as recent", () => {
  const ids = Array.from({ length: 12 }, (_, index) => `round-${index}`);
  const { recentRounds } = computeStatistics(...ids.map((id) => buildRound({ id })));
  expect(recentRounds.map(({ id }) => id)).toEqual(ids.slice(0, 10));
});
