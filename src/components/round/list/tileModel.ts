import { getNextDeal } from "@/lib/round/deals";
import type { Round } from "@/lib/schema/round";
import { computeStandings, getLeaders, getScoreDirection } from "@/lib/scoring/standings";
import type { ColorName } from "@/theme/themes";

const SEAT_NAMES = ["front", "middle", "back"] as const;

export interface TileModel {
  playerId: string;
  total: number;
  /** The change by the last game. */
  lastDelta: number;
  isLastDeltaGood: boolean;
  state: "seated" | "waiting" | "inactive";
  seat: (typeof SEAT_NAMES)[number] | undefined;
  isDealer: boolean;
  isLeader: boolean;
  /** The share of the Bierlachs limit that the penalty has reached. */
  limitFraction: number | null;
}

type TileColors = Record<
  "text" | "secondary" | "overlay" | "positive" | "negative" | "trophy",
  ColorName
>;

const UNSEATED_COLORS: TileColors = {
  text: "onRound",
  secondary: "onRoundSecondary",
  overlay: "roundOverlay",
  positive: "roundPositive",
  negative: "roundNegative",
  trophy: "accent",
};

export const TILE_COLORS: Record<TileModel["state"], TileColors> = {
  seated: {
    text: "onSeatedTile",
    secondary: "onSeatedTileSecondary",
    overlay: "seatedTileOverlay",
    positive: "seatedTilePositive",
    negative: "seatedTileNegative",
    trophy: "seatedTileTrophy",
  },
  waiting: UNSEATED_COLORS,
  inactive: { ...UNSEATED_COLORS, text: "onRoundSecondary" },
};

/** Returns one tile for each player, in seat order. */
export function buildTileModels(round: Round): TileModel[] {
  const deal = getNextDeal(round).unwrapOr(null);
  const standings = computeStandings(round);
  const leaders = getLeaders(standings);
  return standings.map((standing) => {
    const { playerId, total } = standing;
    const seat = deal ? SEAT_NAMES[deal.seatIds.indexOf(playerId)] : undefined;
    const lastDelta = round.games.at(-1)?.scoreDelta[playerId] ?? 0;
    const activeState = seat ? "seated" : "waiting";
    return {
      playerId,
      total,
      lastDelta,
      isLastDeltaGood: lastDelta * getScoreDirection(round) > 0,
      state: round.inactive.includes(playerId) ? "inactive" : activeState,
      seat,
      isDealer: playerId === deal?.dealerId,
      isLeader: leaders.includes(standing),
      limitFraction: round.bierlachsLimit && total / round.bierlachsLimit,
    };
  });
}

/** Moves the next game's front, middle and back seat and its dealer to the start. */
export function sortNextGameFirst(tiles: TileModel[]): TileModel[] {
  const getPosition = ({ seat, isDealer }: TileModel) =>
    seat ? SEAT_NAMES.indexOf(seat) : SEAT_NAMES.length + (isDealer ? 0 : 1);
  return [...tiles].sort((first, second) => getPosition(first) - getPosition(second));
}
