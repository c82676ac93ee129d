import { Linter } from "eslint";

import { runCommand } from "./commands";

/** Returns the `no-restricted-*` rules that the project's configuration applies to `filePath`. */
function getRestrictionRules(filePath) {
  const { rules } = JSON.parse(runCommand(`npx eslint --print-config ${filePath}`));
  return Object.fromEntries(
    Object.entries(rules).filter(([ruleId]) => ruleId.startsWith("no-restricted-")),
  );
}

describe.each(["index.ts", "src/app/_layout.tsx", "src/domain/task.ts"])("in %s", (filePath) => {
  let rules;

  beforeAll(() => {
    rules = getRestrictionRules(filePath);
  });

  function listViolatedRules(code) {
    const languageOptions = { globals: { global: "readonly", window: "readonly" } };
    const messages = new Linter().verify(code, { rules, languageOptions });
    return messages.map(({ ruleId }) => ruleId);
  }

  test.each([
    ["fetch(url)", "globals"],
    ["globalThis.fetch(url)", "globals"],
    ["global.fetch(url)", "globals"],
    ["new XMLHttpRequest()", "globals"],
    ["new window.WebSocket(url)", "globals"],
    ["new EventSource(url)", "globals"],
    ["navigator.sendBeacon(url)", "globals"],
    ["if (__DEV__) {}", "globals"],
    ["if (process.env.EXPO_PUBLIC_DEMO) {}", "globals"],
    ['import { fetch } from "expo/fetch"', "imports"],
    ['import { downloadAsync } from "expo-file-system/legacy"', "imports"],
    ['import Head from "expo-router/head"', "imports"],
    ['import { getExpoPushTokenAsync } from "expo-notifications"', "syntax"],
    ["Notifications.getDevicePushTokenAsync()", "syntax"],
    ['Notifications.subscribeToTopicAsync("news")', "syntax"],
    ['const source = { uri: "https://example.com/logo.png" }', "syntax"],
    ["const url = `wss://${host}`", "syntax"],
  ])("ESLint rejects %s", (code, ruleSuffix) => {
    expect(listViolatedRules(code)).toContain(`no-restricted-${ruleSuffix}`);
  });

  test("ESLint accepts a method that shares the name of a restricted global", () => {
    expect(listViolatedRules("query.fetch()")).toEqual([]);
  });
});
