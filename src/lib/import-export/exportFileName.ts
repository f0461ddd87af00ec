import type { Round } from "../schema/round";

/** Returns the date in the phone's time zone as YYYY-MM-DD. */
function formatLocalDate(timestamp: string): string {
  const date = new Date(timestamp);
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, "0"))
    .join("-");
}

/** Returns a name such as `Wenzel-Stammtisch-2027-01-08.json`. Only letters and digits of the title remain. */
export function getRoundFileName(
  { title, createdAt }: Pick<Round, "title" | "createdAt">,
  extension = "json",
): string {
  const titleWords = title.normalize("NFC").match(/[\p{L}\p{N}]+/gu) ?? [];
  return `${["Wenzel", ...titleWords, formatLocalDate(createdAt)].join("-")}.${extension}`;
}

/** Returns a name such as `Wenzel-Backup-2027-01-08.json`. */
export function getFullExportFileName(timestamp: string): string {
  return getRoundFileName({ title: "Backup", createdAt: timestamp });
}
