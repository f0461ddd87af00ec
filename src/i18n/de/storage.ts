import type { storage as english } from "../en/storage";
import type { Translated } from "../types";

export const storage: Translated<typeof english> = {
  unreadableTitles: {
    players: "Deine Spieler sind nicht lesbar",
    settings: "Deine Einstellungen sind nicht lesbar",
    round: "Eine Runde ist nicht lesbar",
  },
  unreadableMessage:
    "Die gespeicherten Daten sind beschädigt. Wenzel hat sie nicht verändert. Teile eine Kopie, um sie reparieren zu lassen, oder leg sie beiseite und mach weiter.",
  share: "Teilen",
  moveAside: "Beiseitelegen",
  moveAsideTitle: "Beschädigte Daten beiseitelegen?",
  moveAsideMessage:
    "Sie bleiben auf diesem Telefon, aber Wenzel zeigt sie nicht mehr an. Wenn du eine Kopie möchtest, teile sie vorher.",
  notMoved: "Nicht beiseitegelegt: Speicherfehler",
  notRead: "Nicht lesbar: Speicherfehler",
  failureTitle: "Der Speicher antwortet nicht",
  failureMessage:
    "Wenzel kommt nicht an die gespeicherten Daten. Gelöscht wurde nichts. Bitte versuche es noch einmal.",
  notFoundTitle: "Runde nicht gefunden",
  notFoundMessage:
    "Diese Runde ist nicht mehr auf diesem Telefon. Wenn du einen Export hast, importiere ihn.",
  crash: {
    title: "Da ist etwas schiefgegangen",
    message:
      "Deine gespeicherten Runden und Spieler bleiben erhalten. Starte neu, dann geht es weiter.",
    restart: "Neu starten",
  },
};
