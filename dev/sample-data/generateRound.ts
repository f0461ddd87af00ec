import { getNextDeal } from "@/lib/round/deals";
import { recordGame } from "@/lib/round/gameActions";
import {
  createRound,
  finishRound,
  NO_HOUSE_RULES,
  type RoundSetup,
} from "@/lib/round/roundActions";
import type { RoundResult } from "@/lib/round/types";
import type { Round } from "@/lib/schema/round";
import { createRandom } from "./createRandom";
import { drawGameInput } from "./drawGameInput";

export const SAMPLE_TIMESTAMP = "2027-01-08T18:30:00.000Z";

export interface SampleRoundOptions extends Partial<RoundSetup> {
  players: RoundSetup["players"];
  /** A Bierlachs round has fewer games if it reaches its limit first. */
  gameCount: number;
  /** Determines the ids and the games. Rounds that are stored together need distinct seeds. */
  seed?: number;
  isFinished?: boolean;
}

function unwrapRound(result: RoundResult): Round {
  if (result.isErr()) throw new Error(`Invalid sample round: ${JSON.stringify(result.error)}`);
  return result.value;
}

/** Plays a round through the app's own actions. By default it is open and Seeger-Fabian. */
export function generateRound(options: SampleRoundOptions): Round {
  const { gameCount, seed = 1, isFinished = false, ...setup } = options;
  const random = createRandom(seed);
  let round = unwrapRound(
    createRound({
      id: random.drawId(),
      createdAt: SAMPLE_TIMESTAMP,
      title: "",
      method: "seegerFabian",
      bierlachsLimit: 501,
      rateCents: 1,
      rateDivisor: 1,
      currency: "€",
      autoSave: true,
      settlementMode: "average",
      dealerId: setup.players.at(-1)?.id ?? "",
      ...NO_HOUSE_RULES,
      ...setup,
    }),
  );
  while (round.games.length < gameCount && round.status === "open") {
    round = unwrapRound(
      getNextDeal(round).andThen((deal) =>
        recordGame(round, random.drawId(), drawGameInput(random, deal)),
      ),
    );
  }
  return isFinished ? unwrapRound(finishRound(round)) : round;
}
