import type { tableImage as english } from "../en/tableImage";
import type { Translated } from "../types";

export const tableImage: Translated<typeof english> = {};
