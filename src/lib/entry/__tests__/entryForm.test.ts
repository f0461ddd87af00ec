import { buildNormalInput, buildRound, recordGames } from "@test/builders";
import { getNextDeal } from "../../round/deals";
import { createEditForm, createEntryForm, getNormalGameInput, reduceEntryForm } from "../entryForm";

const round = buildRound({ names: ["A", "B", "C", "D"] });
const deal = getNextDeal(round)._unsafeUnwrap();
const initialForm = createEntryForm(deal, "normal", "A");

const HEARTS = { type: "selectGameType", gameType: "hearts" };
const NULL = { type: "selectGameType", gameType: "null" };
const BID_24 = { type: "selectBid", bid: 24 };
const HAND = { type: "toggleModifier", modifier: "hand" };
const TIED = { type: "toggleTiedAtSixty" };
const GRAND_HAND = { type: "toggleGrandHand" };

function applyActions(...actions) {
  return actions.reduce(reduceEntryForm, initialForm);
}

describe("reduceEntryForm", () => {
  test("starts on Grand with 1", () => {
    expect(getNormalGameInput(initialForm, true)).toMatchObject(buildNormalInput("A", "grand"));
  });

  test("clamps the matadors to 4 when the type becomes Grand", () => {
    const withSeven = { type: "selectMatadors", matadors: 7, withMatadors: true };
    const form = applyActions(HEARTS, withSeven, { type: "selectGameType", gameType: "grand" });
    expect(form.declaration.matadors).toBe(4);
  });

  test("switching Hand off switches off the levels that imply it", () => {
    const { declaration } = applyActions({ type: "toggleModifier", modifier: "ouvert" }, HAND);
    expect(declaration).toMatchObject({
      hand: false,
      ouvert: false,
      schwarzAnnounced: false,
      schneiderAnnounced: false,
      schwarz: true,
    });
  });

  test.each([
    ["a level that reaches it", HAND, undefined],
    ["a Null game", NULL, undefined],
    ["Contra, which does not count towards it", { type: "toggleModifier", modifier: "contra" }, 24],
  ])("re-checks the bid after %s", (_name, action, expectedBid) => {
    expect(applyActions(HEARTS, BID_24, action).declaration.bid).toBe(expectedBid);
  });

  test("a Null game clears 60:60", () => {
    expect(applyActions(TIED, NULL).tiedAtSixty).toBe(false);
  });

  test("Grand Hand instead fixes Hand", () => {
    expect(applyActions(HEARTS, GRAND_HAND, HAND).declaration).toMatchObject({
      type: "grand",
      hand: true,
    });
  });

  test("switching Grand Hand instead off returns to the typed Ramsch", () => {
    const typePoints = { type: "changeRamsch", changes: { typedPoints: { A: 70 } } };
    expect(applyActions(typePoints, GRAND_HAND, GRAND_HAND)).toMatchObject({
      kind: "ramsch",
      declaration: { hand: false },
      ramsch: { typedPoints: { A: 70 } },
    });
  });

  test.each([
    [["B", "C", "D"], null],
    [["C", "D", "A"], "A"],
  ])("a deal with the seats %j leaves the declarer %s", (seatIds, expectedId) => {
    const form = applyActions({ type: "changeDeal", deal: { ...deal, seatIds } });
    expect(form.declarerId).toBe(expectedId);
  });
});

describe("getNormalGameInput", () => {
  test("returns null without a declarer", () => {
    expect(getNormalGameInput(createEntryForm(deal, "normal"), false)).toBeNull();
  });

  test.each([
    ["an overbid game", [HEARTS, BID_24]],
    ["60:60", [TIED]],
  ])("allows only a loss for %s", (_name, actions) => {
    const form = applyActions(...actions);
    expect(getNormalGameInput(form, true)).toBeNull();
    expect(getNormalGameInput(form, false).won).toBe(false);
  });
});

describe("createEditForm", () => {
  function createFormFor(input) {
    return createEditForm(recordGames(round, input).games[0], deal);
  }

  test("reproduces the input of a game", () => {
    const input = buildNormalInput("B", "hearts", {
      matadors: 2,
      withMatadors: false,
      hand: true,
      contra: true,
      bid: 48,
      won: false,
      tiedAtSixty: true,
    });
    expect(getNormalGameInput(createFormFor(input), false)).toEqual(input);
  });

  test("gives a Null game 1 matador for a change of type", () => {
    const form = reduceEntryForm(createFormFor(buildNormalInput("B", "null")), HEARTS);
    expect(form.declaration).toMatchObject({ matadors: 1, withMatadors: true });
  });
});
