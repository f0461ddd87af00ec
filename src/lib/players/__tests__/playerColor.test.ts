import { pickColorIndex } from "../playerColor";

it.each([
  [[], undefined, 0],
  [[0, undefined, 1], undefined, 2],
  [[0, 1], 5, 5],
  [[7, 0], 7, 1],
  [[0, 1, 2, 3, 4, 5, 6, 7, 0], 0, 1],
])("pickColorIndex(%j, %s) returns %i", (usedIndexes, preferredIndex, expected) => {
  expect(pickColorIndex(usedIndexes, preferredIndex)).toBe(expected);
});
