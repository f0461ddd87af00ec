import {
  buildInputForSeats,
  gameSpecArbitrary,
  historyArbitrary,
  roundArbitrary,
  selectItem,
} from "@test/arbitraries";
import { getTotals } from "@test/builders";
import fc from "fast-check";
import { roundSchema, SETTLEMENT_MODES } from "../../schema/round";
import { buildScoreSheet } from "../../scoring/scoreSheet";
import { getActivePlayerIds } from "../../scoring/seating";
import { computeSettlement } from "../../scoring/settlement";
import { changeDealer, getGameDeal, getNextDeal } from "../deals";
import { insertGame, recordGame, undoLastGame, updateGame } from "../gameActions";
import { getGameInput } from "../gameInput";

const PARAMETERS = { seed: 20270108, numRuns: 100 };

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

/** Runs `assertRound` on the round after each action of random sequences. */
function checkEveryRound(assertRound) {
  const property = fc.property(historyArbitrary, (history) => {
    for (const round of history) assertRound(round);
  });
  fc.assert(property, PARAMETERS);
}

/** Runs `assertCorrection` with a random game, and a random input and dealer that are valid for it. */
function checkCorrections(assertCorrection) {
  const property = fc.property(
    roundArbitrary.filter(({ games }) => games.length > 0),
    fc.record({ gameIndex: fc.nat(), dealerIndex: fc.nat(), bock: fc.boolean() }),
    gameSpecArbitrary,
    (round, { gameIndex, dealerIndex, bock }, gameSpec) => {
      const game = selectItem(round.games, gameIndex);
      const deal = getGameDeal(round, game);
      const dealerId = selectItem(deal.activePlayerIds, dealerIndex);
      const input = buildInputForSeats(gameSpec, changeDealer(round, deal, dealerId).seatIds);
      assertCorrection(round, game, input, { dealerId, bock });
    },
  );
  fc.assert(property, PARAMETERS);
}

it("keeps each total at the starting score plus the sum of the deltas", () => {
  checkEveryRound((round) => {
    const expected = round.seatOrder.map((id) =>
      sumValues([
        round.startingScores[id] ?? 0,
        ...round.games.map(({ scoreDelta }) => scoreDelta[id] ?? 0),
      ]),
    );
    expect(getTotals(round)).toEqual(expected);
  });
});

it("restores the round when a recorded game is undone", () => {
  const property = fc.property(historyArbitrary, gameSpecArbitrary, (history, gameSpec) => {
    for (const round of history.filter((candidate) => getNextDeal(candidate).isOk())) {
      const input = buildInputForSeats(gameSpec, getNextDeal(round).value.seatIds);
      const result = recordGame(round, "undone-game", input).andThen(undoLastGame);
      expect(result._unsafeUnwrap()).toEqual(round);
    }
  });
  fc.assert(property, PARAMETERS);
});

it("never lets an inactive player deal while anybody is active", () => {
  checkEveryRound((round) => {
    const activePlayerIds = getActivePlayerIds(round);
    const candidateIds = activePlayerIds.length > 0 ? activePlayerIds : round.seatOrder;
    expect(candidateIds).toContain(round.dealerId);
  });
});

it("seats three different active players", () => {
  checkEveryRound((round) => {
    const deal = getNextDeal(round);
    if (deal.isErr()) return;
    const activeSeatIds = deal.value.seatIds.filter((id) => !round.inactive.includes(id));
    expect(new Set(activeSeatIds).size).toBe(3);
  });
});

it("is finished exactly when finished by hand or at the Bierlachs limit", () => {
  checkEveryRound((round) => {
    const isAtLimit =
      round.method === "bierlachs" && Math.max(...getTotals(round)) >= round.bierlachsLimit;
    expect(round.status).toBe(round.finishedManually || isAtLimit ? "finished" : "open");
  });
});

it("survives serialization and roundSchema unchanged, so it contains no −0", () => {
  checkEveryRound((round) => {
    expect(roundSchema.parse(JSON.parse(JSON.stringify(round)))).toEqual(round);
  });
});

it("adds the score sheet's summary up to the totals", () => {
  const property = fc.property(roundArbitrary, (round) => {
    const { rows, columns, hasBonusRows } = buildScoreSheet(round);
    const bonusGames = round.games.filter(({ kind }) => hasBonusRows && kind === "normal");
    columns.forEach((column, seatIndex) => {
      const runningScores = rows.map((row) => row.runningScores[seatIndex]);
      const opponentBonuses = bonusGames
        .filter(({ declarerId }) => declarerId !== column.playerId)
        .map(({ scoreDelta }) => scoreDelta[column.playerId] ?? 0);
      const lastScore = runningScores.filter((score) => score !== null).at(-1);
      expect(column.gamePoints).toBe(lastScore ?? column.startingScore);
      expect(column.opponentBonus).toBe(sumValues(opponentBonuses));
      expect(column.gamePoints + column.declarerBonus + column.opponentBonus).toBe(column.total);
    });
  });
  fc.assert(property, PARAMETERS);
});

describe.each(SETTLEMENT_MODES)("settlement in mode %s", (settlementMode) => {
  const settlementArbitrary = roundArbitrary.map((round) =>
    computeSettlement({ ...round, settlementMode }),
  );

  it("sums to 0 in whole cents, without −0", () => {
    const property = fc.property(settlementArbitrary, ({ entries }) => {
      const amounts = entries.map(({ amountCents }) => amountCents);
      expect(sumValues(amounts)).toBe(0);
      expect(amounts.every((cents) => Number.isInteger(cents) && !Object.is(cents, -0))).toBe(true);
    });
    fc.assert(property, PARAMETERS);
  });

  it("is levelled by at most n − 1 positive payments", () => {
    const property = fc.property(settlementArbitrary, ({ entries, payments }) => {
      const sumPayments = (role, playerId) =>
        sumValues(
          payments.map((payment) => (payment[role] === playerId ? payment.amountCents : 0)),
        );
      expect(payments.length).toBeLessThan(entries.length);
      expect(payments.every(({ amountCents }) => amountCents > 0)).toBe(true);
      for (const { playerId, amountCents } of entries) {
        expect(sumPayments("payeeId", playerId) - sumPayments("payerId", playerId)).toBe(
          amountCents,
        );
      }
    });
    fc.assert(property, PARAMETERS);
  });
});

describe("corrections", () => {
  it("change no other game, the queue or the next dealer on an edit", () => {
    checkCorrections((round, game, input, changes) => {
      const updated = updateGame(round, game.id, input, changes)._unsafeUnwrap();
      const getOtherGames = ({ games }) => games.filter(({ id }) => id !== game.id);
      expect(getOtherGames(updated)).toEqual(getOtherGames(round));
      expect(updated).toMatchObject({ queue: round.queue, dealerId: round.dealerId });
    });
  });

  it("change only the game numbers of other games on an insertion", () => {
    checkCorrections((round, game, input, changes) => {
      const position = { gameId: "inserted", beforeGameId: game.id };
      const inserted = insertGame(round, position, input, changes)._unsafeUnwrap();
      const otherGames = inserted.games.filter(({ id }) => id !== "inserted");
      expect(otherGames.map((other, index) => ({ ...other, index }))).toEqual(round.games);
      expect(inserted).toMatchObject({ queue: round.queue, dealerId: round.dealerId });
    });
  });

  it("change nothing when a game is saved with its own input", () => {
    checkCorrections((round, game) => {
      expect(updateGame(round, game.id, getGameInput(game))._unsafeUnwrap()).toEqual(round);
    });
  });
});
