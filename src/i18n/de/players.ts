import type { players as english } from "../en/players";
import type { Translated } from "../types";

export const players: Translated<typeof english> = {
  add: "Spieler hinzufügen",
  emptyTitle: "Noch keine Spieler",
  emptyMessage: "Trag deine Mitspieler ein. Für eine Runde braucht ihr mindestens drei.",
  noRounds: "Noch keine Runden",
  newPlayer: "Neuer Spieler",
  editPlayer: "Spieler bearbeiten",
  deletePlayer: "Spieler löschen",
  deleteTitle: "{{name}} löschen?",
  deleteMessage: "In den schon gespielten Runden bleiben Name und Punkte stehen.",
  name: "Name",
  photo: {
    camera: "Kamera",
    gallery: "Galerie",
    remove: "Foto entfernen",
    cameraDenied:
      "Ohne Zugriff auf die Kamera lässt sich kein Foto aufnehmen. Du kannst eins aus der Galerie wählen.",
    photoFailed:
      "Das Foto ließ sich nicht verwenden. Versuch es noch einmal oder wähle ein anderes.",
  },
};
