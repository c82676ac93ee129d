import which from "which";

/** The headless shell is first, because it opens a page faster than the full browser. */
const EXECUTABLE_NAMES = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
  "chrome",
];

/** Returns the path of the executable in `CHROMIUM_PATH`, or else of a Chromium on `PATH`. */
export function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  const [executablePath] = candidates.flatMap((name) => which.sync(name, { nothrow: true }) ?? []);
  if (executablePath === undefined) {
    throw new Error(
      `Chromium was not found (tried ${candidates.join(", ")}). Install it, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}
