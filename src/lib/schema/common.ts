import { z } from "zod";

/** Ids are object keys in `scoreDelta` and `playerNames`, so `Object.prototype` keys are invalid. */
export const idSchema = z
  .string()
  .min(1)
  .max(128)
  .refine((id) => !(id in Object.prototype));

export const timestampSchema = z.iso.datetime({ offset: true, local: true });

export const scoreSchema = z.int().min(-1_000_000).max(1_000_000);
