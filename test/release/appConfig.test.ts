import { execSync } from "node:child_process";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

/** Applies the config plugins without generating native projects. */
function introspectConfig(variant) {
  const env = { ...process.env, EXPO_OFFLINE: "1", APP_VARIANT: variant };
  const config = JSON.parse(execSync("npx expo config --type introspect --json", { env }));
  const { android, ios } = config._internal.modResults;
  return {
    config,
    infoPlist: ios.infoPlist,
    manifest: android.manifest.manifest,
    gradleProperties: android.gradleProperties,
  };
}

/** The permissions that Gradle merges in from the dependencies' manifests. */
function listLibraryPermissions() {
  return readdirSync("node_modules")
    .flatMap((name) =>
      name.startsWith("@")
        ? readdirSync(path.join("node_modules", name)).map((child) => path.join(name, child))
        : name,
    )
    .map((name) => path.join("node_modules", name, "android/src/main/AndroidManifest.xml"))
    .filter(existsSync)
    .flatMap((file) => [...readFileSync(file, "utf8").matchAll(/<uses-permission[^"]+"([^"]+)"/g)])
    .map(([, permission]) => permission);
}

function listEffectivePermissions(manifest) {
  const entries = manifest["uses-permission"].map(({ $: attributes }) => attributes);
  const permissions = new Set([
    ...listLibraryPermissions(),
    ...entries.map((entry) => entry["android:name"]),
  ]);
  for (const entry of entries) {
    if (entry["tools:node"] === "remove") permissions.delete(entry["android:name"]);
  }
  return [...permissions].sort();
}

describe("the release configuration", () => {
  const { config, infoPlist, manifest, gradleProperties } = introspectConfig("release");
  const [application] = manifest.application;

  test("requests only the Android permissions that photos and haptics need", () => {
    expect(listEffectivePermissions(manifest)).toEqual([
      "android.permission.CAMERA",
      "android.permission.VIBRATE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ]);
  });

  test("declares only the iOS permissions that photos need", () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));

    expect(usageKeys.sort()).toEqual([
      "NSCameraUsageDescription",
      // Added by expo-dev-client, whose Xcode build phase removes it from a release build.
      "NSLocalNetworkUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
  });

  test.each(["NSCameraUsageDescription", "NSPhotoLibraryUsageDescription"])(
    "has an English and a German %s",
    (key) => {
      expect(infoPlist[key]).toMatch(/^Wenzel uses/);
      expect(config.locales.de.ios[key]).toMatch(/Spieler/);
    },
  );

  test("offers English and German in the system's per-app language setting", () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(["en", "de"]);
    expect(application.$["android:localeConfig"]).toBe("@xml/locales_config");
  });

  test("keeps stored rounds out of cloud backups", () => {
    expect(application.$["android:allowBackup"]).toBe("false");
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test("raises Android's storage limit to 512 MB", () => {
    expect(gradleProperties).toContainEqual({
      type: "property",
      key: "AsyncStorage_db_size_in_MB",
      value: "512",
    });
  });

  test("embeds only the fonts in use", () => {
    expect([...infoPlist.UIAppFonts].sort()).toEqual([
      "Fraunces-Bold.ttf",
      "Inter-Bold.ttf",
      "Inter-Regular.ttf",
      "Inter-SemiBold.ttf",
      "Ionicons.ttf",
    ]);
  });

  test("is portrait only", () => {
    expect(application.activity[0].$["android:screenOrientation"]).toBe("portrait");
    expect(infoPlist.UISupportedInterfaceOrientations.join()).not.toContain("Landscape");
  });

  test("follows the system appearance", () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe("Automatic");
  });

  test("references only asset files that exist", () => {
    const assetPaths = JSON.stringify(config).match(/\.\/assets\/[^"]+/g);

    expect(assetPaths.filter((assetPath) => !existsSync(assetPath))).toEqual([]);
  });
});

describe("the development configuration", () => {
  const { config, manifest } = introspectConfig("development");

  test("can reach Metro", () => {
    expect(listEffectivePermissions(manifest)).toContain("android.permission.INTERNET");
  });

  test("installs beside the release", () => {
    expect(config.android.package).toBe("app.wenzel.skat.dev");
    expect(config.ios.bundleIdentifier).toBe("app.wenzel.skat.dev");
  });
});
