import { readFileSync, statSync } from "node:fs";
import path from "node:path";
import { z } from "zod";

/** The output directory of the `build:bundles` script. */
const BUNDLE_DIRECTORY = "build/bundles";
const MAX_BYTE_COUNT = 5_000_000;

/** Source paths are relative to the project root and start with a slash. */
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\/|^\/src\/.*__tests__/;
const FONT_EXTENSIONS = ["ttf", "otf"];

const platformExportSchema = z.object({
  bundle: z.string(),
  assets: z.array(z.object({ path: z.string(), ext: z.string() })),
});
const metadataSchema = z.object({
  fileMetadata: z.object({ ios: platformExportSchema, android: platformExportSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(fileName: string): unknown {
  return JSON.parse(readFileSync(path.join(BUNDLE_DIRECTORY, fileName), "utf8"));
}

function inspectExport({ bundle, assets }: z.infer<typeof platformExportSchema>) {
  const byteCount = statSync(path.join(BUNDLE_DIRECTORY, bundle)).size;
  const { sources } = sourceMapSchema.parse(readJson(`${bundle}.map`));
  const errors = [
    ...sources
      .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
      .map((source) => `contains the development source ${source}`),
    // app.config.ts embeds the fonts in use, so a font asset is a duplicate or unused.
    ...assets
      .filter(({ ext }) => FONT_EXTENSIONS.includes(ext))
      .map((font) => `contains the font asset ${font.path}`),
  ];
  if (!sources.includes("/src/App.tsx")) errors.push("has no source /src/App.tsx");
  if (!bundle.endsWith(".hbc")) errors.push("is not Hermes bytecode");
  if (byteCount > MAX_BYTE_COUNT) errors.push(`exceeds ${MAX_BYTE_COUNT} bytes`);
  return { byteCount, errors };
}

const { fileMetadata } = metadataSchema.parse(readJson("metadata.json"));
for (const [platform, platformExport] of Object.entries(fileMetadata)) {
  const { byteCount, errors } = inspectExport(platformExport);
  console.log(`The ${platform} bundle has ${byteCount} bytes.`);
  for (const error of errors) console.error(`The ${platform} bundle ${error}.`);
  if (errors.length > 0) process.exitCode = 1;
}
