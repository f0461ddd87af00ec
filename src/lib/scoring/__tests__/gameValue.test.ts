import { buildNormalInput } from "@test/builders";
import { computeGameValue, getSignedValue, isOverbid, listOverbids } from "../gameValue";

function buildDeclaration(type, overrides) {
  return buildNormalInput("A", type, overrides);
}

function getValue(type, overrides) {
  return computeGameValue(buildDeclaration(type, overrides), false).value;
}

describe("suit and Grand games", () => {
  it.each([
    ["diamonds", 1, 18],
    ["hearts", 1, 20],
    ["spades", 1, 22],
    ["clubs", 1, 24],
    ["grand", 1, 48],
    ["spades", 3, 44],
    ["grand", 4, 120],
    ["clubs", 11, 144],
    ["grand", 11, 288],
  ])("values %s with %i matadors at %i", (type, matadors, expected) => {
    expect(getValue(type, { matadors })).toBe(expected);
  });

  it("values a game without matadors like a game with them", () => {
    expect(getValue("hearts", { matadors: 2, withMatadors: false })).toBe(30);
  });

  it.each([
    ["hand", 30],
    ["schneider", 30],
    ["schwarz", 40],
    ["schneiderAnnounced", 50],
    ["schwarzAnnounced", 70],
    ["ouvert", 80],
  ])("counts %s and its implied levels: Hearts with 1 is %i", (level, expected) => {
    expect(getValue("hearts", { [level]: true })).toBe(expected);
  });

  it("counts an implied level once when it is also set", () => {
    expect(getValue("hearts", { schneiderAnnounced: true, schwarz: true, hand: true })).toBe(60);
  });

  it("values Grand Ouvert with 4 at 264", () => {
    expect(getValue("grand", { matadors: 4, ouvert: true })).toBe(264);
  });
});

describe("Null games", () => {
  it.each([
    ["null", 23],
    ["nullHand", 35],
    ["nullOuvert", 46],
    ["nullOuvertHand", 59],
  ])("values %s at %i, regardless of matadors and levels", (type, expected) => {
    expect(getValue(type, { matadors: 3, ouvert: true })).toBe(expected);
  });
});

describe("doublings", () => {
  it.each([
    ["clubs", { contra: true }, false, 48],
    ["clubs", { contra: true, re: true }, false, 96],
    ["clubs", { re: true }, false, 96],
    ["clubs", {}, true, 48],
    ["clubs", { re: true }, true, 192],
    ["null", { contra: true }, false, 46],
    ["nullHand", { re: true }, true, 280],
  ])("values %s %j with bock %s at %i", (type, overrides, bock, expected) => {
    expect(computeGameValue(buildDeclaration(type, overrides), bock).value).toBe(expected);
  });
});

describe("overbid", () => {
  it.each([
    ["hearts", 24, 30],
    ["hearts", 30, 30],
    ["hearts", 33, 40],
    ["diamonds", 20, 27],
    ["grand", 50, 72],
    ["diamonds", 264, 270],
  ])("raises %s with 1 at bid %i to %i", (type, bid, expected) => {
    expect(getValue(type, { bid })).toBe(expected);
  });

  it.each([18, 20])("ignores bid %i for a game of value 20", (bid) => {
    expect(isOverbid(buildDeclaration("hearts", { bid }))).toBe(false);
    expect(getValue("hearts", { bid })).toBe(20);
  });

  it("applies Contra and Bock after the adjustment", () => {
    const declaration = buildDeclaration("hearts", { bid: 24, contra: true });
    expect(computeGameValue(declaration, true)).toEqual({
      baseValue: 10,
      levels: [],
      multiplier: 2,
      playedValue: 20,
      overbidMultiplier: 3,
      doublings: ["contra", "bock"],
      value: 120,
    });
  });

  it("lists every legal bid above the value", () => {
    const expectedBids = [
      20, 22, 23, 24, 27, 30, 33, 35, 36, 40, 44, 45, 46, 48, 50, 54, 55, 59, 60, 63, 66, 70, 72,
      77, 80, 81, 84, 88, 90, 96, 99, 100, 108, 110, 117, 120, 121, 126, 130, 132, 135, 140, 143,
      144, 150, 153, 154, 156, 160, 162, 165, 168, 170, 176, 180, 187, 192, 198, 204, 216, 240, 264,
    ];
    expect(listOverbids(buildDeclaration("diamonds"))).toEqual(expectedBids);
  });

  it("lists bids above the value before Contra", () => {
    expect(listOverbids(buildDeclaration("hearts", { contra: true }))[0]).toBe(22);
  });

  it.each([
    ["null", {}],
    ["grand", { matadors: 4, ouvert: true }],
  ])("lists no bid for %s %j", (type, overrides) => {
    expect(listOverbids(buildDeclaration(type, overrides))).toEqual([]);
  });
});

describe("getSignedValue", () => {
  it.each([
    [24, true, 24],
    [24, false, -48],
    [0, false, 0],
  ])("maps value %i with won %s to %i", (value, won, expected) => {
    expect(getSignedValue(value, won)).toBe(expected);
  });
});
