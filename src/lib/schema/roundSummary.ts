import { z } from "zod";
import { idSchema } from "./common";
import { roundHeaderSchema } from "./round";

/** An entry of the rounds index. It holds everything that the Rounds list shows. */
export const roundSummarySchema = roundHeaderSchema
  .pick({
    id: true,
    createdAt: true,
    title: true,
    method: true,
    bierlachsLimit: true,
    status: true,
    seatOrder: true,
    playerNames: true,
  })
  .extend({
    gameCount: z.int().min(0),
    /** The leaders, or the beer buyers of a finished Bierlachs round. Null before the first score. */
    highlight: z.object({ playerIds: z.array(idSchema), total: z.int() }).nullable(),
  });

export type RoundSummary = z.infer<typeof roundSummarySchema>;
