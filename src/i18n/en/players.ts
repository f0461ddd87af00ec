export const players = {
  add: "Add player",
  emptyTitle: "No players yet",
  emptyMessage: "Add the people you play with. You need at least three for a round.",
  noRounds: "No rounds yet",
  newPlayer: "New player",
  editPlayer: "Edit player",
  deletePlayer: "Delete player",
  deleteTitle: "Delete {{name}}?",
  deleteMessage: "The name and the scores stay in the rounds already played.",
  name: "Name",
  photo: {
    camera: "Camera",
    gallery: "Gallery",
    remove: "Remove photo",
    cameraDenied:
      "Camera access is off, so no photo can be taken. You can still pick one from the gallery.",
    photoFailed: "That photo could not be used. Please try again or pick another one.",
  },
} as const;
