import type { players as english } from "../en/players";
import type { Translated } from "../types";

export const players: Translated<typeof english> = {};
