import { parseRate } from "../rate";

test.each([
  ["0", 0, 1],
  [" 2 ", 2, 1],
  ["2.", 2, 1],
  ["1,00", 1, 1],
  [".5", 1, 2],
  ["0,25", 1, 4],
  ["0.75", 3, 4],
  ["0.1", 1, 10],
  ["1.1", 11, 10],
  ["998.9", 9989, 10],
  ["999", 999, 1],
])("parseRate(%j) is %i / %i", (text, rateCents, rateDivisor) => {
  expect(parseRate(text)).toEqual({ rateCents, rateDivisor });
});

test.each(["", ".", "-1", "0.33", "0.125", "1e2", "1,000", "1,2,3", "999.5", "one"])(
  "parseRate rejects %j",
  (text) => {
    expect(parseRate(text)).toBeNull();
  },
);
