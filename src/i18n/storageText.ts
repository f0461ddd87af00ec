import type { TFunction } from "i18next";

/** The index is rebuilt and never reported, so any other `storageKey` holds a round. */
export function formatUnreadableTitle(t: TFunction, storageKey: string): string {
  const subject = storageKey === "players" || storageKey === "settings" ? storageKey : "round";
  return t(`storage.unreadableTitles.${subject}`);
}
