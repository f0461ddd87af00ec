import type { Round } from "@/lib/schema/round";
import type { RoundSummary } from "@/lib/schema/roundSummary";
import type { Store } from "@/services/store/types";
import type { ProgressListener } from "../useProgress";

interface ListedRounds {
  rounds: Round[];
  /** The summaries of the rounds that could not be loaded. */
  failedSummaries: RoundSummary[];
}

export async function loadListedRounds(
  store: Store,
  summaries: RoundSummary[],
  onProgress: ProgressListener,
): Promise<ListedRounds> {
  const listed: ListedRounds = { rounds: [], failedSummaries: [] };
  for (const [index, summary] of summaries.entries()) {
    const round = await store.loadRound(summary.id);
    if (round.isOk()) listed.rounds.push(round.value);
    else listed.failedSummaries.push(summary);
    onProgress((index + 1) / summaries.length);
  }
  return listed;
}
