// Expo transpiles only this file. tsx loads the TypeScript modules that it imports.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";
import { COLOR_TOKENS } from "./src/theme/colorTokens";

const APPLICATION_ID = "app.dayleaf";
/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1;

const { light, dark } = COLOR_TOKENS;

const config: ExpoConfig = {
  name: "Dayleaf",
  slug: "dayleaf",
  scheme: "dayleaf",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  primaryColor: light.primary,
  icon: "./assets/icon.png",
  updates: { enabled: false },
  experiments: { typedRoutes: true, reactCompiler: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    icon: {
      light: "./assets/icon.png",
      dark: "./assets/icon-dark.png",
      tinted: "./assets/icon-tinted.png",
    },
    config: { usesNonExemptEncryption: false },
    // Lets the system's date picker use the device's language, as the app's own dates do.
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    // Disables cloud backup. Android 12+ still allows a direct device-to-device transfer.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/icon-adaptive.png",
      monochromeImage: "./assets/icon-monochrome.png",
      backgroundColor: light.primary,
    },
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    // The interface is in English, so its layout stays left-to-right on every device.
    ["expo-localization", { supportsRTL: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-light.png",
        imageWidth: 112,
        backgroundColor: light.background,
        dark: { image: "./assets/splash-dark.png", backgroundColor: dark.background },
      },
    ],
    // Mods run in reverse order, so this must precede the plugin whose entitlement it removes.
    "./plugins/withPushDisabled.ts",
    ["expo-notifications", { icon: "./assets/icon-notification.png", color: light.primary }],
    "./plugins/withExactAlarms.ts",
    "./plugins/withReleasePermissions.ts",
    "./plugins/withDatabaseBackupExclusion.ts",
    ["./plugins/withAndroidAccentColor.ts", { light: light.primary, dark: dark.primary }],
  ],
};

export default config;
