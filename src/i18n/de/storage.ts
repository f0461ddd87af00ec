import type { storage as english } from "../en/storage";
import type { Translated } from "../types";

export const storage: Translated<typeof english> = {};
