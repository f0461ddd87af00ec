import type { tableImage as english } from "../en/tableImage";
import type { Translated } from "../types";

export const tableImage: Translated<typeof english> = {
  choosePage: "Welche Seite?",
  choosePageMessage: "Auf ein Bild passen {{gameCount}} Spiele.",
  page: "Seite {{pageNumber}} von {{pageCount}}",
  gameRange_one: "Spiel {{first}}",
  gameRange_other: "Spiele {{first}} bis {{last}}",
  failed: "Das Bild ließ sich nicht erstellen. Bitte versuche es noch einmal.",
  columns: {
    baseValue: "Grundwert",
    with: "Mit",
    without: "Ohne",
    overbid: "Überreizt bei",
    noTrick: "Jungfrau",
    pushCount: "Geschoben",
    won: "Gewonnen",
    lost: "Verloren",
  },
  broughtForward: "Übertrag",
  carriedForward: "Übertrag",
  declarer: "Alleinspieler",
  dealer: "Geber",
  credit: "Wenzel · Skatblock",
};
