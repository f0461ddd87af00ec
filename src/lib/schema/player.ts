import { z } from "zod";
import { idSchema, timestampSchema } from "./common";

export const MAX_PLAYER_NAME_LENGTH = 30;
export const PLAYER_COLOR_COUNT = 8;

/** The length is counted in code points, so an emoji counts once. */
export const playerNameSchema = z
  .string()
  .trim()
  .normalize("NFC")
  .min(1)
  .refine((name) => [...name].length <= MAX_PLAYER_NAME_LENGTH);

export const playerSchema = z.object({
  id: idSchema,
  name: playerNameSchema,
  /** Relative to the document directory, which moves on iOS app updates. */
  photoUri: z.string().nullable().default(null),
  createdAt: timestampSchema,
  colorIndex: z
    .int()
    .min(0)
    .max(PLAYER_COLOR_COUNT - 1)
    .optional(),
});

export type Player = z.infer<typeof playerSchema>;
