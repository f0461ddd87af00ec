import type { Player } from "@/lib/schema/player";
import type { Round } from "@/lib/schema/round";
import type { Settings } from "@/lib/schema/settings";
import type { Store } from "@/services/store/types";

export interface SampleData {
  players: Player[];
  rounds: Round[];
  settings?: Partial<Settings>;
}

export async function writeSampleData(store: Store, data: SampleData): Promise<void> {
  const result = await store
    .importBatch({ newPlayers: data.players, rounds: data.rounds })
    .andThen(() => store.updateSettings(data.settings ?? {}));
  if (result.isErr()) throw new Error(`Cannot write sample data: ${JSON.stringify(result.error)}`);
}
