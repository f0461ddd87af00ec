import { z } from "zod";
import { timestampSchema } from "./common";
import { countingMethodSchema, currencySchema, rateCentsSchema, rateDivisorSchema } from "./round";

export const THEME_PREFERENCES = ["system", "light", "dark"] as const;
export const LANGUAGE_PREFERENCES = ["system", "en", "de"] as const;

export const settingsSchema = z.object({
  defaultMethod: countingMethodSchema.default("seegerFabian"),
  defaultRateCents: rateCentsSchema.default(1),
  defaultRateDivisor: rateDivisorSchema.default(1),
  currency: currencySchema.default("€"),
  theme: z.enum(THEME_PREFERENCES).default("system"),
  language: z.enum(LANGUAGE_PREFERENCES).default("system"),
  lastFullExportAt: timestampSchema.nullable().default(null),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
