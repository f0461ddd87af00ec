import { getNextActivePlayerId, getSeatIds } from "../seating";

describe("getSeatIds", () => {
  it.each([
    ["ABC", "C", false, "ABC"],
    ["ABC", "A", false, "BCA"],
    ["ABCD", "D", false, "ABC"],
    ["ABCD", "B", false, "CDA"],
    ["ABCDE", "D", false, "EAB"],
    ["ABCDEFGH", "F", false, "GHA"],
    ["ABCDE", "E", true, "ABD"],
    ["ABCDE", "C", true, "DEB"],
    ["ABCD", "D", true, "ABC"],
    ["ABCDEF", "F", true, "ABC"],
  ])(
    "seats %s with dealer %s and officialFivePlayerTable %s as %s",
    (ids, dealerId, isOfficial, expected) => {
      const rules = { officialFivePlayerTable: isOfficial };
      expect(getSeatIds([...ids], dealerId, rules)).toEqual([...expected]);
    },
  );

  it("returns null for two active players", () => {
    expect(getSeatIds(["A", "B"], "A", { officialFivePlayerTable: false })).toBeNull();
  });
});

describe("getNextActivePlayerId", () => {
  it.each([
    ["A", "", "B"],
    ["D", "", "A"],
    ["A", "BC", "D"],
    ["C", "CDA", "B"],
    ["B", "ABCD", "B"],
  ])("after %s with inactive players '%s' is %s", (playerId, inactive, expected) => {
    const seating = { seatOrder: [..."ABCD"], inactive: [...inactive] };
    expect(getNextActivePlayerId(seating, playerId)).toBe(expected);
  });
});
