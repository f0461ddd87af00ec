import type { Game, SpecialRoundKind } from "../schema/game";
import { getSignedValue } from "../scoring/gameValue";
import { computeRamschValue } from "../scoring/ramsch";
import { getGameInput } from "./gameInput";

interface GameOutcome {
  /** The declarer, or the players with the most card points in a Ramsch. Empty for a passed deal. */
  playerIds: string[];
  /** The stored value with its sign, doubled for a lost declarer's game. Excludes bonuses. */
  signedValue: number;
}

export function getGameOutcome(game: Game): GameOutcome {
  const input = getGameInput(game);
  switch (input.kind) {
    case "normal":
      return { playerIds: [input.declarerId], signedValue: getSignedValue(game.value, game.won) };
    case "ramsch": {
      const { playerIds } = computeRamschValue(input, false);
      return {
        playerIds: game.seatIds.filter((id) => playerIds.includes(id)),
        signedValue: input.durchmarsch ? game.value : -game.value,
      };
    }
    case "passed":
      return { playerIds: [], signedValue: 0 };
  }
}

/** Returns the special rounds whose rules applied to `game`. */
export function listSpecialRounds(game: Game): SpecialRoundKind[] {
  return (["bock", "ramsch"] as const).filter((kind) =>
    kind === "bock" ? game.bock : game.ramschRound,
  );
}
