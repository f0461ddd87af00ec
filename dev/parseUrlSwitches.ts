import { z } from "zod";
import { STORAGE_MODES } from "./services/storageMode";

const urlSwitchesSchema = z.object({
  /** Present without a value: `?sample`. */
  sample: z.string().optional(),
  camera: z.enum(["granted", "denied"]).default("granted"),
  storage: z.enum(STORAGE_MODES).default("normal"),
});

export type UrlSwitches = z.infer<typeof urlSwitchesSchema>;

/** Throws if `query` gives a switch an unknown value. */
export function parseUrlSwitches(query: string): UrlSwitches {
  return urlSwitchesSchema.parse(Object.fromEntries(new URLSearchParams(query)));
}
