import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withGradleProperties } from "expo/config-plugins";
import packageJson from "./package.json";

const isDevelopmentBuild = process.env.APP_VARIANT === "development";

/** A development build installs beside the release, with its own data. */
const APPLICATION_ID = isDevelopmentBuild ? "app.wenzel.skat.dev" : "app.wenzel.skat";

const BRAND_COLOR = "#0F3D2E";
const DARK_BRAND_COLOR = "#07130E";

/** Each file is named after its PostScript name, so both platforms use the same family name. */
const FONT_NAMES = ["Inter-Regular", "Inter-SemiBold", "Inter-Bold", "Fraunces-Bold"];

/** Android's default of 6 MB holds about three years of weekly rounds. */
const STORAGE_SIZE_MEGABYTES = 512;

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: "Wenzel uses the camera to take a player’s photo.",
    NSPhotoLibraryUsageDescription: "Wenzel uses the photo you choose as a player’s picture.",
  },
  de: {
    NSCameraUsageDescription: "Wenzel nutzt die Kamera, um ein Spielerfoto aufzunehmen.",
    NSPhotoLibraryUsageDescription: "Wenzel verwendet das ausgewählte Foto als Spielerbild.",
  },
};

// WRITE_EXTERNAL_STORAGE stays: the image picker needs it for the camera on Android 9 and older.
const UNUSED_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.RECORD_AUDIO",
];

/** A development build needs these for Metro and the developer menu. */
const DEVELOPMENT_PERMISSIONS = [
  "android.permission.INTERNET",
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.SYSTEM_ALERT_WINDOW",
];

function withStorageSize(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(STORAGE_SIZE_MEGABYTES),
    );
    return gradleConfig;
  });
}

export default withStorageSize({
  name: isDevelopmentBuild ? "Wenzel Dev" : "Wenzel",
  slug: "wenzel",
  description: packageJson.description,
  version: packageJson.version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  locales: { en: { ios: PERMISSION_TEXTS.en }, de: { ios: PERMISSION_TEXTS.de } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: "1",
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    // Turns off cloud backup. From Android 12, a direct transfer to a new phone can still copy data.
    allowBackup: false,
    blockedPermissions: isDevelopmentBuild
      ? UNUSED_PERMISSIONS
      : [...UNUSED_PERMISSIONS, ...DEVELOPMENT_PERMISSIONS],
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/monochrome-icon.png",
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    "@react-native-vector-icons/ionicons",
    ["expo-dev-client", { addGeneratedScheme: isDevelopmentBuild }],
    ["expo-font", { fonts: FONT_NAMES.map((name) => `./assets/fonts/${name}.ttf`) }],
    [
      "expo-image-picker",
      {
        cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
        photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ["expo-localization", { supportedLocales: Object.keys(PERMISSION_TEXTS), supportsRTL: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash.png",
        imageWidth: 190,
        backgroundColor: BRAND_COLOR,
        dark: { image: "./assets/images/splash.png", backgroundColor: DARK_BRAND_COLOR },
      },
    ],
  ],
});
