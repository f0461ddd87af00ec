import { z } from "zod";
import { idSchema, scoreSchema } from "./common";

export const TRUMP_GAME_TYPES = ["clubs", "spades", "hearts", "diamonds", "grand"] as const;
export const NULL_GAME_TYPES = ["null", "nullHand", "nullOuvert", "nullOuvertHand"] as const;

export const specialRoundKindSchema = z.enum(["bock", "ramsch"]);

/** Fields after `scoreDelta` are omitted when they do not apply, to keep a stored round small. */
export const gameSchema = z.object({
  id: idSchema,
  roundId: idSchema,
  index: z.int().min(0),
  kind: z.enum(["normal", "passed", "ramsch"]),
  dealerId: idSchema,
  /** Front, middle and back seat. */
  seatIds: z.tuple([idSchema, idSchema, idSchema]),
  declarerId: idSchema.nullable(),
  type: z.enum([...TRUMP_GAME_TYPES, ...NULL_GAME_TYPES, "ramsch", "passed"]),
  matadors: z.int().min(0).max(11),
  withMatadors: z.boolean(),
  hand: z.boolean(),
  schneider: z.boolean(),
  schneiderAnnounced: z.boolean(),
  schwarz: z.boolean(),
  schwarzAnnounced: z.boolean(),
  ouvert: z.boolean(),
  contra: z.boolean(),
  re: z.boolean(),
  won: z.boolean(),
  /** Never negative. Excludes the doubling of a lost game and all bonuses. */
  value: scoreSchema.min(0),
  ramschPoints: z.record(idSchema, z.int().min(0).max(120)).nullable(),
  /** One key for each player who was active in this game. */
  scoreDelta: z.record(idSchema, scoreSchema),
  bid: z.int().min(18).max(264).optional(),
  tiedAtSixty: z.boolean().optional(),
  noTrickPlayerIds: z.array(idSchema).max(2).optional(),
  durchmarsch: z.boolean().optional(),
  pushCount: z.int().min(0).max(3).optional(),
  bock: z.boolean().optional(),
  ramschRound: z.boolean().optional(),
  /** The queue entry from which this game took a deal. */
  consumedDeal: z.object({ id: idSchema, kind: specialRoundKindSchema }).optional(),
  /** The ids of the queue entries that this game's trigger appended. */
  appendedQueueIds: z.array(idSchema).optional(),
  /** This game's active players in seat order. Written when the round is reseated afterwards. */
  seatOrder: z.array(idSchema).optional(),
});

export type Game = z.infer<typeof gameSchema>;
export type GameType = Game["type"];
export type TrumpGameType = (typeof TRUMP_GAME_TYPES)[number];
export type NullGameType = (typeof NULL_GAME_TYPES)[number];
export type DeclaredGameType = TrumpGameType | NullGameType;
export type SeatIds = Game["seatIds"];
export type SpecialRoundKind = z.infer<typeof specialRoundKindSchema>;
