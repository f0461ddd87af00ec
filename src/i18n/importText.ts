import type { TFunction } from "i18next";
import type { ImportFailure } from "@/lib/import-export/importSource";
import { EXPORT_FORMAT, type FileLocation } from "@/lib/import-export/types";

/** Splits a path such as `players[0].id` into its section, its index and the remaining field. */
const RECORD_PATH_PATTERN = /^(players|rounds|games)\[(\d+)\]\.?(.*)$/;

const RECORD_NAMES: Record<string, "player" | "round" | "game"> = {
  players: "player",
  rounds: "round",
  games: "game",
};

function describeLocation(t: TFunction, { path, roundNumber, gameNumber }: FileLocation) {
  const [, section = "", index, fieldPath] = RECORD_PATH_PATTERN.exec(path) ?? [];
  const recordName = RECORD_NAMES[section] ?? "file";
  const location =
    roundNumber === undefined || gameNumber === undefined
      ? t(`transfer.locations.${recordName}`, { number: Number(index) + 1 })
      : t("transfer.locations.gameOfRound", { roundNumber, gameNumber });
  return { location, field: fieldPath || path };
}

export function formatImportFailure(t: TFunction, failure: ImportFailure): string {
  switch (failure.code) {
    case "unknownFormat":
      return failure.value === null
        ? t("transfer.errors.formatMissing", { expectedFormat: EXPORT_FORMAT })
        : t("transfer.errors.unknownFormat", {
            value: failure.value,
            expectedFormat: EXPORT_FORMAT,
          });
    case "fieldMissing":
      return t("transfer.errors.fieldMissing", describeLocation(t, failure.location));
    case "fieldInvalid":
    case "duplicateValue":
    case "unknownReference":
      return t(`transfer.errors.${failure.code}`, {
        ...describeLocation(t, failure.location),
        value: failure.value,
      });
    case "fileTooLarge":
      return t("transfer.errors.fileTooLarge", failure);
    case "roundTooLarge":
      return t("transfer.errors.roundTooLarge", failure);
    case "tooManyRounds":
      return t("transfer.errors.tooManyRounds", failure);
    default:
      return t(`transfer.errors.${failure.code}`);
  }
}
