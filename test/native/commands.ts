import { execSync } from "node:child_process";
import path from "node:path";

export const PROJECT_ROOT = path.resolve(__dirname, "../..");

/** Returns the standard output of `command`, or throws an error with its standard error. */
export function runCommand(command, workingDirectory = PROJECT_ROOT) {
  // Babel and Expo CLI change their behavior when they detect Jest.
  const env = { ...process.env, NODE_ENV: undefined, JEST_WORKER_ID: undefined };
  return execSync(command, { cwd: workingDirectory, env, encoding: "utf8", stdio: "pipe" });
}
