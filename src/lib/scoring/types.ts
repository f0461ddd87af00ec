import type { DeclaredGameType, SeatIds } from "../schema/game";
import type { Round } from "../schema/round";

export type Level =
  "hand" | "schneider" | "schneiderAnnounced" | "schwarz" | "schwarzAnnounced" | "ouvert";

export type Modifier = Level | "contra" | "re";

export type Modifiers = Record<Modifier, boolean>;

/** The inputs that determine the value of a suit, Grand or Null game. */
export interface Declaration extends Modifiers {
  type: DeclaredGameType;
  matadors: number;
  withMatadors: boolean;
  bid?: number;
}

export interface NormalGameInput extends Declaration {
  kind: "normal";
  declarerId: string;
  won: boolean;
  tiedAtSixty?: boolean;
}

export interface RamschInput {
  kind: "ramsch";
  ramschPoints: Record<string, number>;
  noTrickPlayerIds: string[];
  durchmarsch: boolean;
  pushCount: number;
}

/** What the scorekeeper enters for one row. */
export type GameInput = NormalGameInput | RamschInput | { kind: "passed" };

/** The table at the time of one game. */
export interface Deal {
  dealerId: string;
  seatIds: SeatIds;
  /** In seat order. Includes the players who sit out. */
  activePlayerIds: string[];
  bock: boolean;
  ramschRound: boolean;
}

export type ScoringRules = Pick<Round, "method" | "officialFivePlayerTable">;

export interface GameScore {
  value: number;
  scoreDelta: Record<string, number>;
}
