import type { common as english } from "../en/common";
import type { Translated } from "../types";

export const common: Translated<typeof english> = {
  back: "Zurück",
  cancel: "Abbrechen",
  close: "Schließen",
  delete: "Löschen",
  discard: "Verwerfen",
  dismiss: "Ausblenden",
  loading: "Wird geladen",
  no: "Nein",
  retry: "Erneut versuchen",
  save: "Speichern",
  yes: "Ja",
  notSaved: "Nicht gespeichert: Speicherfehler",
  shareFailed: "Das Teilen-Menü ließ sich nicht öffnen. Bitte versuche es noch einmal.",
  discardTitle: "Änderungen verwerfen?",
  keepEditing: "Weiter bearbeiten",
  tabs: { rounds: "Runden", players: "Spieler", settings: "Einstellungen" },
  gameCount_one: "{{count}} Spiel",
  gameCount_other: "{{count}} Spiele",
  roundCount_one: "{{count}} Runde",
  roundCount_other: "{{count}} Runden",
  nameList: "{{names}} und {{lastName}}",
  money: "{{amount}}\u00A0{{symbol}}",
  nameErrors: {
    nameEmpty: "Gib einen Namen ein.",
    nameTooLong: "Ein Name darf höchstens {{maxLength}} Zeichen haben.",
    nameTaken: "Es gibt schon einen Spieler namens {{name}}.",
  },
  rate: {
    label: "Einsatz pro Punkt",
    unit: "Cent",
    amount_one: "{{amount}} Cent",
    amount_other: "{{amount}} Cent",
    invalid: "Gib 0 bis {{maxRate}} Cent ein: ganze, halbe, Viertel- oder Zehntelcent.",
  },
};
