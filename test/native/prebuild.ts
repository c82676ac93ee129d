import { cpSync, mkdtempSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { PROJECT_ROOT, runCommand } from "./commands";

const PREBUILD_INPUTS = ["app.config.ts", "assets", "package.json", "plugins", "src"];

/**
 * Generates the native project for `platform` before the current suite, and returns its directory.
 * Prebuild edits package.json, so it runs in a temporary copy.
 */
export function setUpPrebuild(platform) {
  const copyDirectory = mkdtempSync(path.join(tmpdir(), "dayleaf-prebuild-"));

  beforeAll(() => {
    for (const input of PREBUILD_INPUTS) {
      cpSync(path.join(PROJECT_ROOT, input), path.join(copyDirectory, input), { recursive: true });
    }
    symlinkSync(
      path.join(PROJECT_ROOT, "node_modules"),
      path.join(copyDirectory, "node_modules"),
      "junction",
    );
    runCommand(
      `npm run expo:offline -- prebuild --no-install --platform ${platform}`,
      copyDirectory,
    );
  });

  afterAll(() => {
    rmSync(copyDirectory, { recursive: true });
  });

  return path.join(copyDirectory, platform);
}
