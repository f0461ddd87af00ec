import type { setup as english } from "../en/setup";
import type { Translated } from "../types";

export const setup: Translated<typeof english> = {};
