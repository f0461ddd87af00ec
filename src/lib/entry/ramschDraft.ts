import type { SeatIds } from "../schema/game";
import { hasPlayerWithEveryTrick, TOTAL_CARD_POINTS } from "../scoring/ramsch";
import type { RamschInput } from "../scoring/types";

/** The Ramsch form as typed so far. */
export interface RamschDraft {
  /** A player without an entry gets the remainder to 120. */
  typedPoints: Record<string, number | undefined>;
  /** Players with 0 points whose "No trick" is switched off. */
  zeroPointTrickIds: string[];
  /** Null until the scorekeeper chooses, if one player took every trick. */
  durchmarsch: boolean | null;
  pushCount: number;
}

type RamschProblem =
  | { code: "pointsMissing" }
  | { code: "pointSumInvalid"; pointSum: number }
  | { code: "outcomeMissing" };

export type ResolvedRamsch = {
  /** Typed and filled-in points. */
  points: Record<string, number | undefined>;
  noTrickPlayerIds: string[];
  asksForOutcome: boolean;
} & ({ input: RamschInput; problem: null } | { input: null; problem: RamschProblem });

export const EMPTY_RAMSCH_DRAFT: RamschDraft = {
  typedPoints: {},
  zeroPointTrickIds: [],
  durchmarsch: null,
  pushCount: 0,
};

/** The back seat is left untyped, so that it follows a correction of either other number. */
export function createRamschDraft(input: RamschInput, seatIds: SeatIds): RamschDraft {
  const { ramschPoints, noTrickPlayerIds, durchmarsch, pushCount } = input;
  return {
    typedPoints: Object.fromEntries(seatIds.slice(0, 2).map((id) => [id, ramschPoints[id]])),
    zeroPointTrickIds: seatIds.filter(
      (id) => ramschPoints[id] === 0 && !noTrickPlayerIds.includes(id),
    ),
    durchmarsch: hasPlayerWithEveryTrick(input) ? durchmarsch : null,
    pushCount,
  };
}

function createIncompleteRamsch(draft: RamschDraft, seatIds: SeatIds, problem: RamschProblem) {
  const points = draft.typedPoints;
  const noTrickPlayerIds = listNoTrickPlayerIds(draft, points, seatIds);
  return { points, noTrickPlayerIds, asksForOutcome: false, input: null, problem };
}

function listNoTrickPlayerIds(
  draft: RamschDraft,
  points: ResolvedRamsch["points"],
  seatIds: SeatIds,
) {
  return seatIds.filter((id) => points[id] === 0 && !draft.zeroPointTrickIds.includes(id));
}

export function resolveRamschDraft(draft: RamschDraft, seatIds: SeatIds): ResolvedRamsch {
  const pointSum = seatIds.reduce((sum, id) => sum + (draft.typedPoints[id] ?? 0), 0);
  const untypedCount = seatIds.filter((id) => draft.typedPoints[id] === undefined).length;
  const remainder = TOTAL_CARD_POINTS - pointSum;
  if (remainder < 0 || (remainder > 0 && untypedCount === 0)) {
    return createIncompleteRamsch(draft, seatIds, { code: "pointSumInvalid", pointSum });
  }
  if (remainder > 0 && untypedCount > 1) {
    return createIncompleteRamsch(draft, seatIds, { code: "pointsMissing" });
  }

  const points = Object.fromEntries(seatIds.map((id) => [id, draft.typedPoints[id] ?? remainder]));
  const noTrickPlayerIds = listNoTrickPlayerIds(draft, points, seatIds);
  const asksForOutcome = hasPlayerWithEveryTrick({ noTrickPlayerIds });
  const resolved = { points, noTrickPlayerIds, asksForOutcome };
  const durchmarsch = asksForOutcome ? draft.durchmarsch : false;
  if (durchmarsch === null)
    return { ...resolved, input: null, problem: { code: "outcomeMissing" } };
  const { pushCount } = draft;
  return {
    ...resolved,
    input: { kind: "ramsch", ramschPoints: points, noTrickPlayerIds, durchmarsch, pushCount },
    problem: null,
  };
}
