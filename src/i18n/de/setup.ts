import type { setup as english } from "../en/setup";
import type { Translated } from "../types";

export const setup: Translated<typeof english> = {
  players: "Spieler im Uhrzeigersinn",
  namePlaceholder: "Neuen Namen eingeben",
  nameLabel: "Name des neuen Spielers",
  addTypedName: "Diesen Spieler hinzufügen",
  seatPlayer: "{{name}} hinzufügen",
  unseatPlayer: "{{name}} entfernen",
  seatLabel: "{{name}}, Platz {{seatNumber}}",
  moveUp: "Nach oben",
  moveDown: "Nach unten",
  tooFewPlayers: "Füge mindestens 3 Spieler hinzu.",
  firstDealer: "Erster Geber",
  bierlachsLimit: "Bierlachs bis",
  title: "Titel",
  titlePlaceholder: "Optional",
  titleNote: "Ohne Titel heißt die Runde wie ihr Datum.",
  rateNote: "Ein neuer Einsatz gilt für die ganze Abrechnung. Die Punkte bleiben, wie sie sind.",
  start: "Los geht’s",
  autoSaveTitle: "Automatisch speichern?",
  autoSaveMessage:
    "Wenzel speichert dann nach jeder Aktion. Sonst bleibt nichts erhalten, bis du auf Speichern tippst.",
  seatsNote:
    "Ziehe einen Spieler oder tippe ihn an, um die Plätze zu ändern. Frühere Spiele bleiben, wie sie sind.",
  lateJoiner: {
    title: "Spieler hinzufügen",
    player: "Wer steigt ein?",
    seat: "Sitzt hinter",
    firstSeat: "Erster Platz",
    startingPenalty: "Strafpunkte beim Einstieg",
    startingPenaltyNote: "Üblich ist der höchste Stand am Tisch.",
    startingPenaltyInvalid: "Gib eine ganze Zahl von 0 bis {{maxPenalty}} ein.",
    settlementNote:
      "Die Abrechnung wechselt vom Durchschnitt auf Anwesenheit, damit niemand für verpasste Spiele zahlt.",
    add: "In die Runde aufnehmen",
  },
  houseRules: {
    title: "Hausregeln",
    none: "Keine",
    activeCount: "{{ruleCount}} aktiv",
    table: "Am Tisch",
    listLength: "Listenlänge",
    listLengthDescription: "Zählt die Spiele mit und bietet nach dem letzten das Ende an.",
    openEnded: "Offen",
    fivePlayerTable: "Offizieller Fünfertisch",
    fivePlayerTableDescription:
      "Zu fünft spielen der Erste, Zweite und Vierte nach dem Geber, der Bonus ist 24.",
    fixedAtStart: "Steht mit dem Start der Runde fest.",
    schieberamsch: "Schieberamsch",
    schieberamschDescription: "Jedes Schieben des Skats verdoppelt den Ramsch.",
    triggers: "Eine Bockrunde folgt auf",
    triggersNote:
      "In einer Bockrunde gibt jeder einmal, und jedes Spiel zählt doppelt. Du kannst sie während der Runde auch selbst ansetzen.",
    triggerNames: {
      lostContra: "Verlorenes Spiel mit Kontra",
      re: "Re",
      wonGrandHand: "Gewonnenen Grand Hand",
      tiedAtSixty: "60:60",
    },
    triggerDescriptions: {
      lostContra: "Die Gegenspieler sagen Kontra und gewinnen.",
      re: "Der Alleinspieler antwortet auf Kontra mit Re.",
      wonGrandHand: "Der Alleinspieler gewinnt Grand ohne Skataufnahme.",
      tiedAtSixty: "Die Spieleingabe bekommt dafür einen Schalter.",
    },
    ramschAfterBock: "Ramschrunde nach Bock",
    ramschAfterBockDescription: "Nach einer solchen Bockrunde gibt jeder einen Ramsch.",
    queue: "Bock- und Ramschrunden",
    queueNote: "Jeder aktive Spieler gibt einmal. Runden werden angehängt, nie multipliziert.",
  },
};
