import { z } from "zod";
import { idSchema, scoreSchema, timestampSchema } from "./common";
import { gameSchema, specialRoundKindSchema } from "./game";
import { playerNameSchema } from "./player";

export const COUNTING_METHODS = ["classic", "plus", "minus", "seegerFabian", "bierlachs"] as const;
export const BIERLACHS_LIMITS = [301, 501] as const;
export const RATE_DIVISORS = [10, 4, 2, 1] as const;
export const SETTLEMENT_MODES = ["average", "pairwise", "gamesAttended"] as const;
export const BOCK_TRIGGERS = ["lostContra", "re", "wonGrandHand", "tiedAtSixty"] as const;
export const MAX_RATE_CENTS = 9999;
export const MAX_LIST_LENGTH = 999;
export const MAX_TITLE_LENGTH = 40;
export const MAX_CURRENCY_LENGTH = 5;

export const countingMethodSchema = z.enum(COUNTING_METHODS);
export const rateCentsSchema = z.int().min(0).max(MAX_RATE_CENTS);
export const rateDivisorSchema = z.literal(RATE_DIVISORS);
export const currencySchema = z.string().trim().min(1).max(MAX_CURRENCY_LENGTH);

const queueEntrySchema = z.object({
  id: idSchema,
  kind: specialRoundKindSchema,
  remainingDealCount: z.int().min(1),
});

/** A round without its games, as listed in an export file. */
export const roundHeaderSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  method: countingMethodSchema,
  bierlachsLimit: z.literal(BIERLACHS_LIMITS).nullable(),
  rateCents: rateCentsSchema,
  currency: currencySchema,
  autoSave: z.boolean(),
  seatOrder: z.array(idSchema).min(3),
  playerNames: z.record(idSchema, playerNameSchema),
  inactive: z.array(idSchema),
  dealerId: idSchema,
  /** "finished" while `finishedManually` is set or a Bierlachs penalty is at the limit. */
  status: z.enum(["open", "finished"]),
  finishedManually: z.boolean().default(false),
  title: z.string().trim().max(MAX_TITLE_LENGTH).default(""),
  rateDivisor: rateDivisorSchema.default(1),
  settlementMode: z.enum(SETTLEMENT_MODES).default("average"),
  listLength: z.int().min(1).max(MAX_LIST_LENGTH).nullable().default(null),
  officialFivePlayerTable: z.boolean().default(false),
  schieberamsch: z.boolean().default(false),
  bockTriggers: z.array(z.enum(BOCK_TRIGGERS)).default([]),
  ramschAfterBock: z.boolean().default(false),
  /** Pending Bock and Ramsch rounds, next first. */
  queue: z.array(queueEntrySchema).default([]),
  /** The penalties at which late joiners entered a Bierlachs round. */
  startingScores: z.record(idSchema, scoreSchema).default({}),
});

export const roundSchema = roundHeaderSchema.extend({ games: z.array(gameSchema) });

export type Round = z.infer<typeof roundSchema>;
export type QueueEntry = z.infer<typeof queueEntrySchema>;
export type CountingMethod = Round["method"];
export type SettlementMode = Round["settlementMode"];
export type BockTrigger = (typeof BOCK_TRIGGERS)[number];
export type Rate = Pick<Round, "rateCents" | "rateDivisor">;
export type HouseRules = Pick<
  Round,
  "listLength" | "officialFivePlayerTable" | "schieberamsch" | "bockTriggers" | "ramschAfterBock"
>;
