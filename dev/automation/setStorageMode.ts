import type { Page } from "@playwright/test";
import type { StorageMode } from "../services/storageMode";

/** Switches the storage mode of the running preview. A reload resets it. */
export function setStorageMode(page: Page, mode: StorageMode): Promise<void> {
  return page.evaluate((nextMode) => window.setStorageMode(nextMode), mode);
}
