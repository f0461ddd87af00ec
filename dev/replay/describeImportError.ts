import { EXPORT_FORMAT, type FileLocation, type ImportError } from "@/lib/import-export/types";

function describeLocation({ path, roundNumber, gameNumber }: FileLocation): string {
  if (roundNumber === undefined) return path;
  const game = gameNumber === undefined ? "" : `, game ${gameNumber}`;
  return `${path} (round ${roundNumber}${game})`;
}

export function describeImportError(error: ImportError): string {
  switch (error.code) {
    case "fileTooLarge":
      return `The file is larger than ${error.maxMegabyteCount} MB.`;
    case "notUtf8":
      return "The file is not valid UTF-8. Save it with the encoding UTF-8.";
    case "notJson":
      return `The file is not valid JSON. ${error.reason.replace(/\s+/g, " ")}`;
    case "unknownFormat":
      return `format is ${error.value ?? "missing"}. Expected "${EXPORT_FORMAT}".`;
    case "fieldMissing":
      return `${describeLocation(error.location)} is missing or null.`;
    case "fieldInvalid":
      return `${describeLocation(error.location)} has the invalid value ${error.value}. ${error.reason}.`;
    case "duplicateValue":
      return `${describeLocation(error.location)} has the duplicate value ${error.value}.`;
    case "unknownReference":
      return `${describeLocation(error.location)} refers to the unknown id ${error.value}.`;
    case "roundTooLarge":
      return `Round ${error.roundNumber} has ${error.gameCount} games and exceeds the size limit of a round.`;
    case "tooManyRounds":
      return `${error.roundCount} rounds exceed the size limit of the rounds index.`;
  }
}
