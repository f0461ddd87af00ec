import type { statistics as english } from "../en/statistics";
import type { Translated } from "../types";

export const statistics: Translated<typeof english> = {};
