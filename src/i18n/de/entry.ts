import type { entry as english } from "../en/entry";
import type { Translated } from "../types";

export const entry: Translated<typeof english> = {};
