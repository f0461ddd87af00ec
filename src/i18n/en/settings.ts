export const settings = {
  newRounds: "New rounds",
  defaultNote: "New rounds start with this. Rounds that you already have keep their own.",
  currency: {
    label: "Currency symbol",
    common: "Common symbols",
    example: "Amounts look like this",
    invalid: "Enter a symbol of 1 to {{maxLength}} characters.",
  },
  display: "Display",
  theme: "Theme",
  themes: { system: "System", light: "Light", dark: "Dark" },
  language: "Language",
  languages: { system: "System", en: "English", de: "Deutsch" },
  about: {
    title: "About Wenzel",
    appName: "Wenzel",
    tagline: "Skat score pad",
    version: "Version {{version}}",
    data: "Your data",
    privacyTitle: "Private and offline",
    privacy:
      "Wenzel collects no data and shares none. It has no account, no ads and no connection to the internet.",
    backupTitle: "An export is the only backup",
    backup:
      "Deleting the app or losing the phone takes your rounds with it. Export all rounds now and then, and keep the file somewhere else.",
    methods: "How each method counts",
    fonts: "Fonts and icons",
    inter: "By the Inter Project Authors, SIL Open Font License 1.1",
    fraunces: "By the Fraunces Project Authors, SIL Open Font License 1.1",
    ionicons: "By Ionic, MIT License",
  },
} as const;
