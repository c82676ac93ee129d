import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { runCommand } from "./commands";

function runAutolinking(subcommand) {
  return JSON.parse(
    runCommand(`npx expo-modules-autolinking ${subcommand} --platform android --json`),
  );
}

/** Lists the Gradle project directories of React Native and of every autolinked library. */
export function listLibraryDirectories() {
  const { modules } = runAutolinking("resolve");
  const { dependencies, reactNativePath } = runAutolinking("react-native-config");
  return [
    path.join(reactNativePath, "ReactAndroid"),
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ];
}

function findFiles(directories, relativePaths) {
  return directories
    .flatMap((directory) => relativePaths.map((relativePath) => path.join(directory, relativePath)))
    .filter(existsSync);
}

/** Lists the manifests in `directories` that Gradle merges into a build of `buildType`. */
export function listManifestPaths(directories, buildType) {
  return findFiles(directories, [
    "src/main/AndroidManifest.xml",
    `src/${buildType}/AndroidManifest.xml`,
  ]);
}

/** Lists the `group:artifact:version` literals in the Gradle build files of `directories`. */
export function listMavenArtifacts(directories) {
  return findFiles(directories, ["build.gradle", "build.gradle.kts"]).flatMap(
    (filePath) => readFileSync(filePath, "utf8").match(/[\w.]+:[\w-]+:\d[\w.-]*/g) ?? [],
  );
}
