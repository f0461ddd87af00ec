import { buildPlayer, buildRound, recordGames } from "../../builders";

/** One saved round of `names`, the last of whom deals first, with `inputs` recorded. */
export function buildSeed({ names = ["Anna", "Ben", "Clara"], inputs = [], ...overrides } = {}) {
  return {
    players: names.map((name) => buildPlayer(name)),
    rounds: [recordGames(buildRound({ names, ...overrides }), ...inputs)],
  };
}
