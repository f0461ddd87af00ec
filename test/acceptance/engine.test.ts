import {
  buildNormalInput,
  buildPlayer,
  buildRound,
  getTotals,
  PASSED,
  recordGames,
} from "@test/builders";
import { validatePlayerName } from "@/lib/players/playerName";
import { getNextDeal } from "@/lib/round/deals";
import { recordGame } from "@/lib/round/gameActions";
import { setPlayerActive } from "@/lib/round/seatActions";
import { computeSettlement } from "@/lib/scoring/settlement";

const FOUR_NAMES = ["A", "B", "C", "D"];
const WON_GRAND_HAND = buildNormalInput("A", "grand", { matadors: 2, hand: true });

it("accepts four different player names and refuses a duplicate", () => {
  const players = [];
  for (const name of FOUR_NAMES) {
    players.push(buildPlayer(validatePlayerName(name, players)._unsafeUnwrap()));
  }
  expect(players.map(({ name }) => name)).toEqual(FOUR_NAMES);
  expect(validatePlayerName("A", players).error).toEqual({ code: "nameTaken", name: "A" });
});

it("scores a won Seeger-Fabian game", () => {
  const round = recordGames(buildRound(), WON_GRAND_HAND);
  expect(round.games).toMatchObject([{ declarerId: "A", type: "grand", won: true, value: 96 }]);
  expect(getTotals(round)).toEqual([146, 0, 0]);
});

it("scores a lost Seeger-Fabian game", () => {
  const lostClubs = buildNormalInput("A", "clubs", { won: false });
  const round = recordGames(buildRound(), WON_GRAND_HAND, lostClubs);
  expect(round.games[1]).toMatchObject({ value: 24, scoreDelta: { A: -98, B: 40, C: 40 } });
  expect(getTotals(round)).toEqual([48, 40, 40]);
});

it("lets the dealer of four players sit out", () => {
  const deal = getNextDeal(buildRound({ names: FOUR_NAMES, dealerId: "D" }))._unsafeUnwrap();
  expect(deal).toMatchObject({ dealerId: "D", seatIds: ["A", "B", "C"] });
});

it("skips an inactive player and keeps their total", () => {
  const started = recordGames(buildRound({ names: FOUR_NAMES }), buildNormalInput("B", "clubs"));
  const withoutB = setPlayerActive(started, "B", false)._unsafeUnwrap();
  const round = recordGames(withoutB, buildNormalInput("C", "clubs", { won: false }));
  expect(round.games[1].seatIds).toEqual(["C", "D", "A"]);
  expect(getTotals(round)).toEqual([40, 74, -98, 40]);
});

it("records a passed deal with 0 points and moves the dealer on", () => {
  const round = recordGames(buildRound({ dealerId: "A" }), PASSED);
  expect(round).toMatchObject({ games: [{ kind: "passed", value: 0 }], dealerId: "B" });
  expect(getTotals(round)).toEqual([0, 0, 0]);
});

it("finishes a Bierlachs round at the limit and locks entry", () => {
  const nearLimit = recordGames(
    buildRound({ method: "bierlachs", bierlachsLimit: 301 }),
    buildNormalInput("A", "hearts", { matadors: 9, won: false }),
    buildNormalInput("A", "diamonds", { matadors: 4, won: false }),
  );
  expect(getTotals(nearLimit)).toEqual([290, 0, 0]);

  const round = recordGames(nearLimit, buildNormalInput("A", "grand", { won: false }));
  expect(getTotals(round)).toEqual([386, 0, 0]);
  expect(round.status).toBe("finished");
  expect(recordGame(round, "game", PASSED).error).toEqual({ code: "roundFinished" });
});

it("settles totals of 100, 0 and −100 at 1 cent", () => {
  const round = recordGames(
    buildRound({ method: "classic", rateCents: 1 }),
    buildNormalInput("A", "hearts", { matadors: 9 }),
    buildNormalInput("C", "hearts", { matadors: 4, won: false }),
  );
  expect(computeSettlement(round).entries).toMatchObject([
    { total: 100, amountCents: 100 },
    { total: 0, amountCents: 0 },
    { total: -100, amountCents: -100 },
  ]);
});
