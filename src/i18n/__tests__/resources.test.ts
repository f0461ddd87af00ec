import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { de } from "../de";
import { en } from "../en";

const SOURCE_DIRECTORY = join(__dirname, "../..");
const EXCLUDED_PATH = /__tests__|i18n[\\/](en|de)[\\/]/;

/** Returns `[key, text]` for every leaf of `resource`. */
function listEntries(resource, prefix = "") {
  return Object.entries(resource).flatMap(([name, value]) =>
    typeof value === "string" ? [[prefix + name, value]] : listEntries(value, `${prefix}${name}.`),
  );
}

function mapPlaceholders(resource) {
  return Object.fromEntries(
    listEntries(resource).map(([key, text]) => [key, (text.match(/{{.*?}}/g) ?? []).sort()]),
  );
}

function readSources() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((path) => /\.tsx?$/.test(path) && !EXCLUDED_PATH.test(path))
    .map((path) => readFileSync(join(SOURCE_DIRECTORY, path), "utf8"));
}

/** Returns a pattern for each literal that can be a key. A template slot captures one segment. */
function listKeyPatterns(source) {
  const keyPrefix = source.match(/keyPrefix: "([\w.]+)"/)?.[1];
  const literals = [...source.matchAll(/"([\w.]+)"|`(\w+\.[^`]+)`/g)];
  return literals
    .map(([, text, template]) => text ?? template)
    .map((literal) => literal.split(/\$\{.*?\}/).map((part) => part.replace(/\W/g, "\\$&")))
    .map(
      (parts) => new RegExp(`^${keyPrefix ? `(?:${keyPrefix}\\.)?` : ""}${parts.join("(\\w+)")}$`),
    );
}

test("English and German have the same keys and placeholders", () => {
  expect(mapPlaceholders(de)).toEqual(mapPlaceholders(en));
});

test("every key is used by the source", () => {
  const sources = readSources();
  const patterns = sources.flatMap(listKeyPatterns);
  // A slot counts only for a value that the source spells out as a string or a property name.
  const slotValues = new Set(
    sources.flatMap((source) => source.match(/(?<=")\w+(?=")|\w+(?=:)/g) ?? []),
  );
  const isUsed = (key) =>
    patterns.some((pattern) =>
      key
        .match(pattern)
        ?.slice(1)
        .every((value) => slotValues.has(value)),
    );
  const keys = listEntries(en).map(([key]) => key.replace(/_(one|other)$/, ""));
  expect(keys.filter((key) => !isUsed(key))).toEqual([]);
});
