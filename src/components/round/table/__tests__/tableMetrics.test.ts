import { buildNormalInput, buildRound, recordGames } from "@test/builders";
import { buildScoreSheet } from "@/lib/scoring/scoreSheet";
import { computeTableMetrics, measureColumns } from "../tableMetrics";

const SHORT_COLUMNS = { numberLength: 2, valueLength: 4, scoreLength: 4 };
const PHONE = { playerCount: 4, availableWidth: 358, fontScale: 1 };

describe("measureColumns", () => {
  test("reserves the minimum lengths without games", () => {
    expect(measureColumns(buildScoreSheet(buildRound()))).toEqual(SHORT_COLUMNS);
  });

  test("fits a value of −2112 and a total of −10560", () => {
    const input = buildNormalInput("A", "grand", {
      matadors: 4,
      ouvert: true,
      re: true,
      won: false,
    });
    const round = recordGames(buildRound({ method: "classic" }), ...Array(5).fill(input));
    expect(measureColumns(buildScoreSheet(round))).toMatchObject({
      valueLength: 5,
      scoreLength: 6,
    });
  });
});

describe("computeTableMetrics", () => {
  test.each([3, 4])("%i players fill the width exactly", (playerCount) => {
    expect(computeTableMetrics(SHORT_COLUMNS, { ...PHONE, playerCount }).totalWidth).toBe(358);
  });

  test("8 players exceed the width", () => {
    const { totalWidth } = computeTableMetrics(SHORT_COLUMNS, { ...PHONE, playerCount: 8 });
    expect(totalWidth).toBeGreaterThan(358);
  });

  test.each(["fontSize", "rowHeight", "playerWidth"])("%s grows with the font scale", (metric) => {
    const scaled = computeTableMetrics(SHORT_COLUMNS, { ...PHONE, fontScale: 1.5 });
    expect(scaled[metric]).toBeGreaterThan(computeTableMetrics(SHORT_COLUMNS, PHONE)[metric]);
  });
});
