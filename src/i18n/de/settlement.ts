import type { settlement as english } from "../en/settlement";
import type { Translated } from "../types";

export const settlement: Translated<typeof english> = {
  title: "Abrechnung",
  rate: "{{rate}} pro Punkt",
  headings: {
    average: "Schnitt {{average}}",
    pairwise: "Stand und Differenz zu allen anderen",
    gamesAttended: "Stand und Differenz bei Anwesenheit",
  },
  points_one: "{{total}} Punkt",
  points_other: "{{total}} Punkte",
  penalty_one: "{{total}} Strafpunkt",
  penalty_other: "{{total}} Strafpunkte",
  directions: { receives: "bekommt", owes: "zahlt", even: "quitt" },
  payments: "Wer zahlt an wen",
  payment: "{{payer}} zahlt {{amount}} an {{payee}}",
  noPayments: {
    noGames: "Noch keine Spiele, also zahlt niemand etwas.",
    zeroRate: "In dieser Runde geht es nicht um Geld.",
    level: "Alle sind quitt. Niemand zahlt etwas.",
  },
  setRate: "Einsatz festlegen",
  modeLabel: "Abrechnungsart",
  modes: { average: "Schnitt", pairwise: "Jeder mit jedem", gamesAttended: "Anwesenheit" },
  modeDescriptions: {
    average: "Jeder rechnet seine Differenz zum Schnitt ab.",
    pairwise: "Jeder rechnet seine Differenz mit jedem Mitspieler ab.",
    gamesAttended: "Niemand zahlt für verpasste Spiele.",
  },
  share: "Teilen",
  limitReached:
    "{{method}}: Das Limit ist erreicht. Zum Weiterspielen nimm ein Spiel zurück oder ändere es.",
};
