export const storage = {
  unreadableTitles: {
    players: "Your players can’t be read",
    settings: "Your settings can’t be read",
    round: "A round can’t be read",
  },
  unreadableMessage:
    "The saved data is damaged, and Wenzel has not changed it. Share a copy to have it repaired, or move it aside to carry on.",
  share: "Share",
  moveAside: "Move aside",
  moveAsideTitle: "Move the damaged data aside?",
  moveAsideMessage:
    "It stays on this phone, but Wenzel no longer shows it. If you want a copy, share it first.",
  notMoved: "Not moved: storage error",
  notRead: "Could not be read: storage error",
  failureTitle: "Storage is not responding",
  failureMessage: "Wenzel could not reach its saved data. Nothing was deleted. Please try again.",
  notFoundTitle: "Round not found",
  notFoundMessage: "This round is no longer on this phone. If you have an export, import it.",
  crash: {
    title: "Something went wrong",
    message: "Your saved rounds and players are kept. Restart to carry on.",
    restart: "Restart",
  },
} as const;
