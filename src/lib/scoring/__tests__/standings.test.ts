import { buildNormalInput, buildRamschInput, buildRound, recordGames } from "@test/builders";
import { computeStandings, getBeerBuyers, getLeaders, sortByRank } from "../standings";

function computeStandingsAfter(method, ...inputs) {
  return computeStandings(recordGames(buildRound({ method }), ...inputs));
}

const getRanks = (standings) => standings.map(({ rank }) => rank);
const getPlayerIds = (standings) => standings.map(({ playerId }) => playerId);

describe("ranking", () => {
  const inputs = [buildNormalInput("B", "grand"), buildNormalInput("C", "clubs")];

  it("ranks the highest total first", () => {
    const standings = computeStandingsAfter("classic", ...inputs);
    expect(getPlayerIds(sortByRank(standings))).toEqual(["B", "C", "A"]);
  });

  it("ranks the lowest penalty first under Bierlachs", () => {
    const standings = computeStandingsAfter("bierlachs", ...inputs);
    expect(standings).toMatchObject([
      { total: 72, rank: 3 },
      { total: 24, rank: 1 },
      { total: 48, rank: 2 },
    ]);
  });

  it("breaks a tie by more games won", () => {
    const clubs = buildNormalInput("B", "clubs");
    const standings = computeStandingsAfter(
      "classic",
      buildNormalInput("A", "grand"),
      clubs,
      clubs,
    );
    expect(getRanks(standings)).toEqual([2, 1, 3]);
  });

  it("breaks a remaining tie by fewer games lost", () => {
    const standings = computeStandingsAfter(
      "classic",
      buildNormalInput("A", "grand", { matadors: 2 }),
      buildNormalInput("A", "clubs", { won: false }),
      buildNormalInput("B", "clubs"),
    );
    expect(getRanks(standings)).toEqual([2, 1, 3]);
  });

  it("gives level players one rank and skips the next", () => {
    const games = [buildNormalInput("A", "clubs"), buildNormalInput("C", "clubs")];
    const standings = computeStandingsAfter("classic", ...games);
    expect(getRanks(standings)).toEqual([1, 3, 1]);
    expect(getPlayerIds(getLeaders(standings))).toEqual(["A", "C"]);
  });

  it("has no leader without games", () => {
    expect(getLeaders(computeStandingsAfter("classic"))).toEqual([]);
  });
});

it("counts a Ramsch and a Durchmarsch as neither won nor lost", () => {
  const [standing] = computeStandingsAfter(
    "classic",
    buildRamschInput({ A: 70, B: 30, C: 20 }),
    buildRamschInput({ A: 120, B: 0, C: 0 }, { noTrickPlayerIds: ["B", "C"], durchmarsch: true }),
  );
  expect(standing).toMatchObject({ total: 50, wonCount: 0, lostCount: 0 });
});

describe("getBeerBuyers", () => {
  it("returns all players tied for the highest penalty", () => {
    const standings = computeStandingsAfter("bierlachs", buildNormalInput("A", "grand"));
    expect(getPlayerIds(getBeerBuyers(standings))).toEqual(["B", "C"]);
  });

  it("returns nobody without a penalty", () => {
    expect(getBeerBuyers(computeStandingsAfter("bierlachs"))).toEqual([]);
  });
});
