import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";

import { AndroidConfig } from "expo/config-plugins";

import { listLibraryDirectories, listManifestPaths, listMavenArtifacts } from "./androidLibraries";
import MAVEN_PERMISSIONS from "./mavenPermissions.json";
import { setUpPrebuild } from "./prebuild";
import { version } from "../../package.json";
import { COLOR_TOKENS } from "../../src/theme/colorTokens";

const { Colors, Manifest, Resources, Styles } = AndroidConfig;

const appDirectory = path.join(setUpPrebuild("android"), "app");
const resourceDirectory = path.join(appDirectory, "src/main/res");
let libraryDirectories;
let mainManifest;

beforeAll(async () => {
  libraryDirectories = listLibraryDirectories();
  mainManifest = await Manifest.readAndroidManifestAsync(
    path.join(appDirectory, "src/main/AndroidManifest.xml"),
  );
});

/** Applies the manifest merger's rule: every declared permission, less those marked for removal. */
async function listMergedPermissions(buildType) {
  const manifestPaths = listManifestPaths([appDirectory, ...libraryDirectories], buildType);
  const manifests = await Promise.all(manifestPaths.map(Manifest.readAndroidManifestAsync));
  const elements = manifests.flatMap(({ manifest }) => [
    ...(manifest["uses-permission"] ?? []),
    ...(manifest["uses-permission-sdk-23"] ?? []),
  ]);
  const getName = (element) => element.$["android:name"];
  const removedNames = elements.filter(({ $ }) => $["tools:node"] === "remove").map(getName);
  const declaredNames = [...elements.map(getName), ...Object.values(MAVEN_PERMISSIONS).flat()];
  return [...new Set(declaredNames)].filter((name) => !removedNames.includes(name)).sort();
}

function getMetadataValue(name) {
  return Manifest.getMainApplicationMetaDataValue(mainManifest, name);
}

function readResources(relativePath) {
  return Resources.readResourcesXMLAsync({ path: path.join(resourceDirectory, relativePath) });
}

describe("permissions", () => {
  test("a release build has exactly the permissions in docs/privacy.md", async () => {
    expect(await listMergedPermissions("release")).toEqual([
      "android.permission.POST_NOTIFICATIONS",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.SCHEDULE_EXACT_ALARM",
      "android.permission.USE_EXACT_ALARM",
      "android.permission.VIBRATE",
    ]);
  });

  // Only Gradle can fetch these artifacts' manifests, so a new artifact or version needs a review.
  test("mavenPermissions.json has the linked versions of the artifacts that add permissions", () => {
    const artifacts = listMavenArtifacts(libraryDirectories).filter((artifact) =>
      /firebase|android\.(gms|play)|installreferrer|ShortcutBadger/.test(artifact),
    );

    expect(new Set(artifacts)).toEqual(new Set(Object.keys(MAVEN_PERMISSIONS)));
  });

  test("a debug build can reach Metro", async () => {
    expect(await listMergedPermissions("debug")).toContain("android.permission.INTERNET");
  });

  test("exact alarms are permitted at every API level", () => {
    expect(mainManifest.manifest["uses-permission"].map(({ $ }) => $)).toEqual(
      expect.arrayContaining([
        { "android:name": "android.permission.USE_EXACT_ALARM" },
        {
          "android:name": "android.permission.SCHEDULE_EXACT_ALARM",
          "android:maxSdkVersion": "32",
        },
      ]),
    );
  });
});

describe("privacy", () => {
  test("cloud backup is off", () => {
    expect(Manifest.getMainApplicationOrThrow(mainManifest).$["android:allowBackup"]).toBe("false");
  });

  test("Firebase Messaging does not initialize itself", () => {
    expect(getMetadataValue("firebase_messaging_auto_init_enabled")).toBe("false");
  });

  test("no Firebase project is configured", () => {
    expect(existsSync(path.join(appDirectory, "google-services.json"))).toBe(false);
  });

  test("over-the-air updates are off", () => {
    expect(getMetadataValue("expo.modules.updates.ENABLED")).toBe("false");
  });
});

describe("identity", () => {
  test("the application id is set, and the version is that of package.json", async () => {
    const buildScript = await readFile(path.join(appDirectory, "build.gradle"), "utf8");

    expect(buildScript).toContain("applicationId 'app.dayleaf'");
    expect(buildScript).toContain(`versionName "${version}"`);
  });

  test.each([
    "mipmap-xxxhdpi/ic_launcher_foreground.webp",
    "mipmap-xxxhdpi/ic_launcher_monochrome.webp",
    "drawable-xxxhdpi/notification_icon.png",
    "drawable-night-xxxhdpi/splashscreen_logo.png",
  ])("%s is generated", (relativePath) => {
    expect(existsSync(path.join(resourceDirectory, relativePath))).toBe(true);
  });

  test.each([
    ["light", "values/colors.xml"],
    ["dark", "values-night/colors.xml"],
  ])("the %s splash screen and dialogs use the theme's colors", async (colorScheme, colorsPath) => {
    const colors = Colors.getColorsAsObject(await readResources(colorsPath));
    const styles = await readResources("values/styles.xml");

    expect(colors).toMatchObject({
      splashscreen_background: COLOR_TOKENS[colorScheme].background,
      colorAccent: COLOR_TOKENS[colorScheme].primary,
    });
    expect(Styles.getStylesGroupAsObject(styles, Styles.getAppThemeGroup())).toMatchObject({
      colorAccent: "@color/colorAccent",
    });
  });
});
