import { buildRound, PASSED, recordGames } from "@test/builders";
import { getRoundTemplate } from "../roundTemplate";

test("a template has the round's seats, options and house rules", () => {
  const options = {
    title: "Friday Skat",
    method: "bierlachs",
    bierlachsLimit: 301,
    rateCents: 3,
    rateDivisor: 4,
    currency: "CHF",
    settlementMode: "pairwise",
  };
  const houseRules = {
    listLength: 36,
    officialFivePlayerTable: true,
    schieberamsch: true,
    bockTriggers: ["re"],
    ramschAfterBock: true,
  };
  const round = buildRound({ names: ["B", "A", "C"], ...options, ...houseRules });
  expect(getRoundTemplate(round)).toEqual({
    ...options,
    houseRules,
    seatOrder: ["B", "A", "C"],
    dealerId: "C",
  });
});

test("the first dealer of a template is the round's next dealer", () => {
  expect(getRoundTemplate(recordGames(buildRound(), PASSED, PASSED)).dealerId).toBe("B");
});
