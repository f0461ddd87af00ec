import type { TFunction } from "i18next";
import type { RoleDeltas } from "@/lib/scoring/countingMethods";
import { formatSignedScore } from "./formatScore";

/** Says what a result will write: "Ben −146, others +30", "defenders +48". */
export function formatRoleDeltas(t: TFunction, deltas: RoleDeltas, declarerName: string): string {
  const others = deltas.sittingOut === 0 ? t("entry.defenders") : t("entry.others");
  const parts = [
    { subject: declarerName, delta: deltas.declarer },
    { subject: others, delta: deltas.defender },
  ]
    .filter(({ delta }) => delta !== 0)
    .map(({ subject, delta }) => `${subject} ${formatSignedScore(delta)}`);
  return parts.length > 0 ? parts.join(", ") : t("entry.noPoints");
}

/** Says what a Ramsch will write: "Clara −146". Every player who scores in it gets the same. */
export function formatRamschDeltas(
  t: TFunction,
  scoreDelta: Record<string, number>,
  formatNames: (playerIds: string[]) => string,
): string {
  const playerIds = Object.keys(scoreDelta).filter((id) => scoreDelta[id] !== 0);
  const delta = Object.values(scoreDelta).find((value) => value !== 0);
  return delta ? `${formatNames(playerIds)} ${formatSignedScore(delta)}` : t("entry.noPoints");
}
