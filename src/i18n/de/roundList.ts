import type { roundList as english } from "../en/roundList";
import type { Translated } from "../types";

export const roundList: Translated<typeof english> = {
  newRound: "Neue Runde",
  emptyTitle: "Noch keine Runden",
  emptyMessage: "Ihr gebt die Karten. Wenzel rechnet und führt die Liste.",
  import: "Importieren",
  importFile: "Rundendatei importieren",
  jackLetter: "B",
  status: { open: "Läuft", finished: "Beendet" },
  deleteRound: "{{title}} löschen",
  deleteTitle: "„{{title}}“ löschen?",
  deleteMessage:
    "Die Runde und ihre Spiele werden von diesem Telefon entfernt. Das lässt sich nicht rückgängig machen.",
  notDeleted: "Nicht gelöscht: Speicherfehler",
};
