export const roundList = {
  newRound: "New round",
  emptyTitle: "No rounds yet",
  emptyMessage: "Deal the cards. Wenzel does the arithmetic and keeps the sheet.",
  import: "Import",
  importFile: "Import a round file",
  jackLetter: "J",
  status: { open: "Open", finished: "Finished" },
  deleteRound: "Delete {{title}}",
  deleteTitle: "Delete “{{title}}”?",
  deleteMessage: "The round and its games are removed from this phone. This cannot be undone.",
  notDeleted: "Not deleted: storage error",
} as const;
