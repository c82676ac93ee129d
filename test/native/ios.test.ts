import { readFileSync } from "node:fs";
import path from "node:path";

import plist from "@expo/plist";

import { PROJECT_ROOT } from "./commands";
import { setUpPrebuild } from "./prebuild";
import { version } from "../../package.json";
import withDatabaseBackupExclusion from "../../plugins/withDatabaseBackupExclusion";

const appDirectory = path.join(setUpPrebuild("ios"), "Dayleaf");

function readAppFile(relativePath) {
  return readFileSync(path.join(appDirectory, relativePath), "utf8");
}

function readPlist(relativePath) {
  return plist.parse(readAppFile(relativePath));
}

function listAppearances(assetName) {
  const { images } = JSON.parse(readAppFile(`Images.xcassets/${assetName}/Contents.json`));
  return [...new Set(images.map(({ appearances }) => appearances?.[0].value ?? "light"))];
}

describe("backup exclusion", () => {
  test("the app delegate creates and excludes the directory before React Native starts", () => {
    const expectedSequence = [
      /didFinishLaunchingWithOptions/,
      /var databaseDirectory = URL\.documentsDirectory\.appendingPathComponent\("SQLite"/,
      /createDirectory\(at: databaseDirectory/,
      /var resourceValues/,
      /resourceValues\.isExcludedFromBackup = true/,
      /try databaseDirectory\.setResourceValues\(resourceValues\)/,
      /startReactNative/,
    ];

    expect(readAppFile("AppDelegate.swift")).toMatch(
      new RegExp(expectedSequence.map(({ source }) => source).join(".*"), "s"),
    );
  });

  test("expo-sqlite stores its databases in that directory", () => {
    const modulePath = path.join(PROJECT_ROOT, "node_modules/expo-sqlite/ios/SQLiteModule.swift");

    expect(readFileSync(modulePath, "utf8")).toContain(
      'documentDirectory?.appendingPathComponent("SQLite")',
    );
  });

  test("the plugin fails if the app delegate lacks its insertion point", async () => {
    const { mods } = withDatabaseBackupExclusion({});
    const modConfig = { modRequest: {}, modResults: { contents: "class AppDelegate {}" } };

    await expect(mods.ios.appDelegate(modConfig)).rejects.toThrow("Failed to match");
  });
});

describe("privacy", () => {
  test("the app has no entitlement, for push or otherwise", () => {
    expect(readPlist("Dayleaf.entitlements")).toEqual({});
  });

  test("the app has no background mode and no usage description", () => {
    const keys = Object.keys(readPlist("Info.plist"));

    expect(keys.filter((key) => /UIBackgroundModes|UsageDescription/.test(key))).toEqual([]);
  });

  test("the privacy manifest declares no tracking and no collected data", () => {
    expect(readPlist("PrivacyInfo.xcprivacy")).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test("over-the-air updates are off", () => {
    expect(readPlist("Supporting/Expo.plist").EXUpdatesEnabled).toBe(false);
  });
});

describe("identity", () => {
  test("Info.plist has the name, the version of package.json and the URL scheme", () => {
    const infoPlist = readPlist("Info.plist");

    expect(infoPlist.CFBundleDisplayName).toBe("Dayleaf");
    expect(infoPlist.CFBundleShortVersionString).toBe(version);
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain("dayleaf");
  });

  test("the interface style follows the system", () => {
    expect(readPlist("Info.plist").UIUserInterfaceStyle).toBe("Automatic");
  });

  test("the icon has light, dark and tinted variants", () => {
    expect(listAppearances("AppIcon.appiconset")).toEqual(["light", "dark", "tinted"]);
  });

  test("the splash screen has light and dark variants", () => {
    expect(listAppearances("SplashScreenLogo.imageset")).toEqual(["light", "dark"]);
  });
});
