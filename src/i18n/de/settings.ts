import type { settings as english } from "../en/settings";
import type { Translated } from "../types";

export const settings: Translated<typeof english> = {
  newRounds: "Neue Runden",
  defaultNote: "Das gilt für neue Runden. An deinen bisherigen Runden ändert sich nichts.",
  currency: {
    label: "Währungszeichen",
    common: "Gängige Zeichen",
    example: "So sehen Beträge aus",
    invalid: "Gib 1 bis {{maxLength}} Zeichen ein.",
  },
  display: "Anzeige",
  theme: "Design",
  themes: { system: "System", light: "Hell", dark: "Dunkel" },
  language: "Sprache",
  languages: { system: "System", en: "English", de: "Deutsch" },
  about: {
    title: "Über Wenzel",
    appName: "Wenzel",
    tagline: "Der Skatblock",
    version: "Version {{version}}",
    data: "Deine Daten",
    privacyTitle: "Privat und offline",
    privacy:
      "Wenzel sammelt keine Daten und gibt keine weiter. Es gibt kein Konto, keine Werbung und keine Verbindung ins Internet.",
    backupTitle: "Ein Export ist die einzige Sicherung",
    backup:
      "Löschst du die App oder verlierst du das Telefon, sind auch die Runden weg. Exportiere ab und zu alle Runden und bewahre die Datei woanders auf.",
    methods: "So wird gezählt",
    fonts: "Schriften und Symbole",
    inter: "Von den Inter Project Authors, SIL Open Font License 1.1",
    fraunces: "Von den Fraunces Project Authors, SIL Open Font License 1.1",
    ionicons: "Von Ionic, MIT-Lizenz",
  },
};
