import { parseWholeNumber } from "../parseWholeNumber";

test.each([
  ["0", 0],
  ["047", 47],
  [" 12,", 12],
  ["", undefined],
  ["-", undefined],
])("parseWholeNumber(%j) is %s", (text, expected) => {
  expect(parseWholeNumber(text)).toBe(expected);
});
