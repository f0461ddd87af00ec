import type { settlement as english } from "../en/settlement";
import type { Translated } from "../types";

export const settlement: Translated<typeof english> = {};
