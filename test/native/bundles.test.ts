import { readFileSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";

import { PROJECT_ROOT, runCommand } from "./commands";

const HERMES_MAGIC_NUMBER = "c61fbc03c103191f";
const EXPECTED_FONTS = {
  ios: ["Ionicons.ttf"],
  // On Android, expo-router imports Material Symbols for its native tabs, even if they are unused.
  android: ["Ionicons.ttf", "MaterialSymbols_400Regular.ttf"],
};

function readOutputFile(relativePath) {
  return readFileSync(path.join(PROJECT_ROOT, "dist/native", relativePath));
}

beforeAll(() => {
  // By default, Metro uses one worker on a machine with two cores.
  runCommand(`npm run build:native -- --max-workers ${availableParallelism()}`);
});

describe.each(["android", "ios"])("the %s bundle", (platform) => {
  let metadata;
  let modulePaths;

  beforeAll(() => {
    metadata = JSON.parse(readOutputFile("metadata.json")).fileMetadata[platform];
    modulePaths = JSON.parse(readOutputFile(`${metadata.bundle}.map`)).sources;
  });

  test("is Hermes bytecode", () => {
    expect(readOutputFile(metadata.bundle).toString("hex", 0, 8)).toBe(HERMES_MAGIC_NUMBER);
  });

  test("holds the phone services and the routes", () => {
    expect(modulePaths).toContain("/src/platform/createPhoneServices.ts");
    expect(modulePaths).toContain("/src/app/_layout.tsx");
  });

  test("holds no development or test module", () => {
    const developmentPattern = /^\/(dev|test|e2e|bench|scripts)\/|^\/src\/.*\.test\./;

    expect(modulePaths.filter((modulePath) => developmentPattern.test(modulePath))).toEqual([]);
  });

  test("holds only the expected fonts", () => {
    const fontNames = modulePaths
      .filter((modulePath) => /\.[ot]tf$/.test(modulePath))
      .map((modulePath) => path.basename(modulePath));

    expect(fontNames.sort()).toEqual(EXPECTED_FONTS[platform]);
  });
});
