import type { TFunction } from "i18next";
import type { PlayerNameError } from "@/lib/players/playerName";
import type { RoundError } from "@/lib/round/types";
import type { GetPlayerName } from "./roundText";

export function formatNameError(t: TFunction, error: PlayerNameError): string {
  return t(`common.nameErrors.${error.code}`, { name: "", maxLength: 0, ...error });
}

export function formatRoundError(t: TFunction, error: RoundError, getName: GetPlayerName): string {
  const name = "playerId" in error ? getName(error.playerId) : "";
  return t(`round.errors.${error.code}`, { name });
}
