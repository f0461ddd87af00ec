import type { Result } from "neverthrow";
import type { Round } from "../schema/round";

export type GameInputError =
  | { code: "declarerNotSeated"; playerId: string }
  | { code: "matadorsOutOfRange"; matadors: number }
  | { code: "ramschPlayersMismatch" }
  | { code: "ramschPointsInvalid"; pointSum: number }
  | { code: "noTrickPlayerInvalid"; playerId: string }
  | { code: "durchmarschWithoutEveryTrick" };

export type RoundError =
  | GameInputError
  | { code: "tooFewActivePlayers"; activePlayerCount: number }
  | { code: "roundFinished" }
  | { code: "roundTooLarge"; gameCount: number }
  | { code: "gameNotFound" }
  | { code: "playerNotActive"; playerId: string }
  | { code: "playerAlreadySeated"; playerId: string }
  | { code: "playerHasGames"; playerId: string }
  | { code: "tooFewPlayers" }
  | { code: "seatOrderMismatch" };

export type RoundResult = Result<Round, RoundError>;

/** A pure transition from one round to the next. */
export type RoundAction = (round: Round) => RoundResult;
