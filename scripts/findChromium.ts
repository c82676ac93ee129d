import which from "which";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome"];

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
