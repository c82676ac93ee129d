/** Tests that need no React Native runtime run once, in Node. The others run on both presets. */
const LOGIC_TESTS = "<rootDir>/src/{domain,format,state,storage,theme}/**/*.test.ts";

const sharedConfig = { moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" } };

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/src/**/*.test.{ts,tsx}", `!${LOGIC_TESTS}`],
    setupFilesAfterEnv: ["<rootDir>/test/setUpNativeMocks.ts"],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: "logic",
      testMatch: [LOGIC_TESTS],
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
