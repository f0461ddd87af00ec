import type { transfer as english } from "../en/transfer";
import type { Translated } from "../types";

export const transfer: Translated<typeof english> = {
  section: "Übertragen oder sichern",
  photosNote: "Fotos sind in einem Export nicht enthalten.",
  percentage: "{{percentage}}\u00A0%",
  export: {
    all: "Alle Runden exportieren",
    one: "Eine Runde exportieren",
    lastExport: "Zuletzt am {{date}}",
    neverExported: "Noch nie exportiert",
    preparing: "Datei wird erstellt: {{percentage}}\u00A0%",
    noRounds: "Es gibt noch keine Runden zum Exportieren.",
    fileNotWritten:
      "Die Datei ließ sich nicht anlegen. Gib Speicherplatz frei und versuch es noch einmal.",
    incompleteTitle_one: "{{count}} Runde ist nicht lesbar",
    incompleteTitle_other: "{{count}} Runden sind nicht lesbar",
    incompleteMessage: "Die Datei wäre keine vollständige Sicherung.",
    missingRounds: "Nicht enthalten: {{titles}}.",
    exportReadable: "Rest exportieren",
  },
  import: {
    title: "Import",
    chooseFile: "Datei importieren",
    chooseOtherFile: "Andere Datei wählen",
    pickerFailed: "Die Datei ließ sich nicht öffnen. Bitte versuche es noch einmal.",
    checking: "Datei wird geprüft",
    writing: "Import läuft",
    stillWriting: "Der Import läuft noch. Gleich ist er fertig.",
    changes: "Das wird importiert",
    rounds: "Runden",
    games: "Spiele",
    newPlayers: "Neue Spieler",
    matchedPlayers_one: "{{count}} Spieler aus der Datei ist schon auf diesem Telefon.",
    matchedPlayers_other: "{{count}} Spieler aus der Datei sind schon auf diesem Telefon.",
    conflicts_one: "{{count}} Runde ist schon da",
    conflicts_other: "{{count}} Runden sind schon da",
    allConflicts: "Für alle",
    conflictCounts: "Hier: {{localGames}} · In der Datei: {{fileGames}}",
    resolutions: { keepBoth: "Beide behalten", replace: "Ersetzen", skip: "Auslassen" },
    confirm: "Importieren",
    nothingToImport: "Nichts zu importieren",
    gameLossTitle: "Durch weniger Spiele ersetzen?",
    gameLossMessage_one:
      "Auf diesem Telefon steht {{count}} Spiel mehr als in der Datei. Beim Ersetzen geht es verloren.",
    gameLossMessage_other:
      "Auf diesem Telefon stehen {{count}} Spiele mehr als in der Datei. Beim Ersetzen gehen sie verloren.",
    doneTitle: "Import fertig",
    doneMessage: "{{rounds}} und {{games}} importiert.",
    addedPlayers_one: "{{count}} Spieler ist neu.",
    addedPlayers_other: "{{count}} Spieler sind neu.",
    showRounds: "Zu den Runden",
    failureTitle: "Nicht importiert",
    nothingChanged: "Auf diesem Telefon wurde nichts geändert.",
  },
  locations: {
    file: "Am Anfang der Datei",
    player: "Spieler {{number}} der Datei",
    round: "Runde {{number}} der Datei",
    game: "Spiel {{number}} der Datei",
    gameOfRound: "Runde {{roundNumber}} der Datei, Spiel {{gameNumber}}",
  },
  errors: {
    fileTooLarge:
      "Die Datei ist größer als {{maxMegabyteCount}} MB. Mehr kann Wenzel nicht importieren.",
    fileNotRead:
      "Die Datei ließ sich nicht lesen. Speichere sie erst auf diesem Telefon und versuch es dann noch einmal.",
    notUtf8:
      "Die Datei ist kein UTF-8-Text. Wähle einen Export von Wenzel oder speichere sie als UTF-8.",
    notJson:
      "Die Datei ist unvollständig oder keine JSON-Datei. Exportiere die Runden noch einmal.",
    formatMissing: "Das ist kein Export von Wenzel: Die Formatangabe „{{expectedFormat}}“ fehlt.",
    unknownFormat:
      "Die Datei hat das unbekannte Format {{value}}. Wenzel liest „{{expectedFormat}}“.",
    fieldMissing: "{{location}}: „{{field}}“ fehlt.",
    fieldInvalid: "{{location}}: „{{field}}“ hat den ungültigen Wert {{value}}.",
    duplicateValue: "{{location}}: Bei „{{field}}“ kommt der Wert {{value}} doppelt vor.",
    unknownReference: "{{location}}: „{{field}}“ verweist auf {{value}}, das es dort nicht gibt.",
    roundTooLarge:
      "Runde {{roundNumber}} der Datei hat {{gameCount}} Spiele, zu viele für eine Runde.",
    tooManyRounds:
      "Mit dieser Datei wären es {{roundCount}} Runden, mehr als Wenzel speichern kann. Exportiere und lösche zuerst alte Runden.",
    storeNotRead: "Die Runden und Spieler auf diesem Telefon ließen sich nicht lesen.",
    storeNotWritten:
      "Speicherfehler: Es wurde keine Runde hinzugefügt. Gib Speicherplatz frei und versuch es noch einmal.",
  },
};
