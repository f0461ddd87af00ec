import type { Page } from "@playwright/test";
import type { ParseKeys, TFunction } from "i18next";
import type { seedPreview } from "../automation/seedPreview";

export type Seed = Parameters<typeof seedPreview>[1];

export type Step = (context: { page: Page; t: TFunction }) => Promise<unknown>;

export interface Scene {
  /** The file name of the contact sheet. */
  name: string;
  seed: Seed;
  /** The preview's URL switches, such as `?camera=denied`. */
  query?: string;
  steps: Step[];
  /** The key of a text or label that proves that the steps reached the intended state. */
  expectedKey: ParseKeys;
  /** Captures the image that the steps download, in place of the screen. */
  capturesDownload?: boolean;
}
