import {
  buildNormalInput,
  buildRamschInput,
  buildRound,
  getTotals,
  PASSED,
  recordGames,
} from "@test/builders";
import { deleteGame, undoLastGame, updateGame } from "../../round/gameActions";
import { cancelSpecialRound, queueSpecialRound } from "../../round/roundActions";
import { setPlayerActive } from "../../round/seatActions";
import { BOCK_TRIGGERS } from "../../schema/round";
import { mergeQueueEntries } from "../specialRounds";

const CLUBS = buildNormalInput("A", "clubs");
const GRAND_HAND = buildNormalInput("A", "grand", { hand: true });
const RAMSCH = buildRamschInput({ A: 70, B: 30, C: 20 });

function queueRound(round, kind, entryId = kind) {
  return queueSpecialRound(round, entryId, kind)._unsafeUnwrap();
}

const formatQueue = (queue) => queue.map((entry) => `${entry.kind} ${entry.remainingDealCount}`);
const getValues = (round) => round.games.map(({ value }) => value);

describe("Bock round", () => {
  const bockRound = queueRound(buildRound(), "bock");

  it("queues one deal per active player", () => {
    const round = setPlayerActive(buildRound({ names: [..."ABCDE"] }), "B", false)._unsafeUnwrap();
    expect(formatQueue(queueRound(round, "bock").queue)).toEqual(["bock 4"]);
  });

  it("doubles its games, a Ramsch too, and not the game after it", () => {
    const round = recordGames(bockRound, CLUBS, RAMSCH, CLUBS, CLUBS);
    expect(getValues(round)).toEqual([48, 140, 48, 24]);
  });

  it("does not double the bonuses", () => {
    expect(getTotals(recordGames(bockRound, { ...CLUBS, won: false }))).toEqual([-146, 40, 40]);
  });

  it("keeps its deals on a passed deal", () => {
    expect(formatQueue(recordGames(bockRound, PASSED).queue)).toEqual(["bock 3"]);
  });

  it("uses up a deal and moves the dealer on a Grand Hand", () => {
    const round = recordGames(bockRound, GRAND_HAND);
    expect(round).toMatchObject({ dealerId: "A", queue: [{ remainingDealCount: 2 }] });
  });

  it("follows another Bock round instead of multiplying it", () => {
    const round = recordGames(queueRound(bockRound, "bock", "second"), ...Array(7).fill(CLUBS));
    expect(getValues(round)).toEqual([48, 48, 48, 48, 48, 48, 24]);
  });

  it("ends when the dealer of its first game is set inactive", () => {
    const started = recordGames(queueRound(buildRound({ names: [..."ABCD"] }), "bock"), CLUBS);
    const withoutDealer = setPlayerActive(started, "D", false)._unsafeUnwrap();
    const round = recordGames(withoutDealer, CLUBS, CLUBS, CLUBS, CLUBS);
    expect(getValues(round)).toEqual([48, 48, 48, 48, 24]);
  });

  it("can be cancelled without re-scoring its games", () => {
    const cancelled = cancelSpecialRound(recordGames(bockRound, CLUBS), "bock")._unsafeUnwrap();
    expect(getValues(recordGames(cancelled, CLUBS))).toEqual([48, 24]);
  });
});

describe("Ramsch round", () => {
  const ramschRound = queueRound(buildRound(), "ramsch");

  it.each([
    ["a Ramsch", RAMSCH, 70, "A", 2],
    ["a suit game", CLUBS, 24, "A", 2],
    ["a passed deal", PASSED, 0, "A", 3],
    ["a won Grand Hand", GRAND_HAND, 72, "C", 3],
    ["a lost Grand Hand", { ...GRAND_HAND, won: false }, 72, "C", 3],
  ])("records %s", (_description, input, value, dealerId, remainingDealCount) => {
    expect(recordGames(ramschRound, input)).toMatchObject({
      games: [{ value }],
      dealerId,
      queue: [{ remainingDealCount }],
    });
  });
});

describe("triggers", () => {
  it.each([
    ["lostContra", { ...CLUBS, contra: true, won: false }, true],
    ["lostContra", { ...CLUBS, re: true, won: false }, true],
    ["lostContra", { ...CLUBS, contra: true, bid: 27 }, true],
    ["lostContra", { ...CLUBS, contra: true }, false],
    ["lostContra", { ...CLUBS, won: false }, false],
    ["re", { ...CLUBS, re: true }, true],
    ["re", { ...CLUBS, contra: true }, false],
    ["wonGrandHand", GRAND_HAND, true],
    ["wonGrandHand", buildNormalInput("A", "grand", { ouvert: true }), true],
    ["wonGrandHand", { ...GRAND_HAND, won: false }, false],
    ["wonGrandHand", { ...CLUBS, hand: true }, false],
    ["tiedAtSixty", { ...CLUBS, tiedAtSixty: true, won: false }, true],
    ["tiedAtSixty", { ...CLUBS, tiedAtSixty: true }, false],
  ])("evaluates %s (case %#)", (trigger, input, isTriggered) => {
    const round = recordGames(buildRound({ bockTriggers: [trigger] }), input);
    expect(formatQueue(round.queue)).toEqual(isTriggered ? ["bock 3"] : []);
  });

  it("is off by default", () => {
    expect(recordGames(buildRound(), { ...GRAND_HAND, re: true }).queue).toEqual([]);
  });

  it("does not double the triggering game", () => {
    const round = recordGames(buildRound({ bockTriggers: BOCK_TRIGGERS }), GRAND_HAND, CLUBS);
    expect(getValues(round)).toEqual([72, 48]);
  });

  it("queues Bock then Ramsch once when several conditions hold", () => {
    const round = buildRound({ bockTriggers: BOCK_TRIGGERS, ramschAfterBock: true });
    const { queue } = recordGames(round, { ...CLUBS, re: true, won: false, tiedAtSixty: true });
    expect(formatQueue(queue)).toEqual(["bock 3", "ramsch 3"]);
  });

  it("appends during a Bock round", () => {
    const round = queueRound(buildRound({ bockTriggers: BOCK_TRIGGERS }), "bock");
    expect(formatQueue(recordGames(round, GRAND_HAND).queue)).toEqual(["bock 2", "bock 3"]);
  });

  it("queues nothing during a Ramsch round", () => {
    const round = queueRound(buildRound({ bockTriggers: BOCK_TRIGGERS }), "ramsch");
    expect(formatQueue(recordGames(round, GRAND_HAND).queue)).toEqual(["ramsch 3"]);
  });
});

describe("corrections", () => {
  const triggered = recordGames(buildRound({ bockTriggers: BOCK_TRIGGERS }), GRAND_HAND);
  const undoGame = (round) => undoLastGame(round)._unsafeUnwrap();

  it("restores the last Bock deal ahead of the Ramsch round on undo", () => {
    const queued = queueRound(queueRound(buildRound(), "bock"), "ramsch");
    const round = undoGame(recordGames(queued, CLUBS, CLUBS, CLUBS));
    expect(formatQueue(round.queue)).toEqual(["bock 1", "ramsch 3"]);
  });

  it("removes the triggered round on undo and keeps one queued by hand", () => {
    expect(formatQueue(undoGame(queueRound(triggered, "ramsch")).queue)).toEqual(["ramsch 3"]);
  });

  it("restores only the game's own deal of a cancelled round on undo", () => {
    const round = recordGames(queueRound(buildRound(), "bock"), CLUBS);
    const cancelled = cancelSpecialRound(round, "bock")._unsafeUnwrap();
    expect(formatQueue(undoGame(cancelled).queue)).toEqual(["bock 1"]);
  });

  it("removes the triggered round on undo after the game was edited", () => {
    const edited = updateGame(triggered, triggered.games[0].id, CLUBS)._unsafeUnwrap();
    expect(formatQueue(edited.queue)).toEqual(["bock 3"]);
    expect(undoGame(edited).queue).toEqual([]);
  });

  it("keeps the queue when an earlier game is deleted", () => {
    const round = deleteGame(recordGames(triggered, CLUBS), triggered.games[0].id)._unsafeUnwrap();
    expect(formatQueue(round.queue)).toEqual(["bock 2"]);
  });

  it.each([
    [{}, 48],
    [{ bock: false }, 24],
  ])("re-scores a Bock game with deal changes %j at %i", (changes, expected) => {
    const round = recordGames(triggered, CLUBS);
    const edited = updateGame(round, round.games[1].id, CLUBS, changes)._unsafeUnwrap();
    expect(edited.games[1].value).toBe(expected);
    expect(formatQueue(edited.queue)).toEqual(["bock 2"]);
  });
});

it("merges only consecutive queue entries of one kind, without mutating them", () => {
  const queue = ["bock", "bock", "ramsch", "bock"].map((kind, index) => ({
    id: `entry-${index}`,
    kind,
    remainingDealCount: 3,
  }));
  expect(formatQueue(mergeQueueEntries(queue))).toEqual(["bock 6", "ramsch 3", "bock 3"]);
  expect(queue[0].remainingDealCount).toBe(3);
});
