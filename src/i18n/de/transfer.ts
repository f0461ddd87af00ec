import type { transfer as english } from "../en/transfer";
import type { Translated } from "../types";

export const transfer: Translated<typeof english> = {};
