import { getRoundFileName } from "../import-export/exportFileName";
import type { Round } from "../schema/round";
import type { SheetPage } from "./sheetPages";

/** Returns `Wenzel-Stammtisch-2027-01-08.png`, or `…-08.2.png` for page 2 of several. */
export function getImageFileName(
  round: Pick<Round, "title" | "createdAt">,
  { pageNumber, pageCount }: SheetPage,
): string {
  return getRoundFileName(round, pageCount > 1 ? `${pageNumber}.png` : "png");
}
