/**
 * Tests that need no React Native runtime run in Node. The others run on both presets.
 * The pattern avoids `<rootDir>`, which Jest does not expand in a negated glob.
 */
const LOGIC_TESTS = "**/src/{domain,format,state,storage,theme}/**/*.test.ts";

/** The logic tests that run again in each of `DATE_TEST_TIME_ZONES`. */
const DATE_TESTS = [
  "<rootDir>/src/domain/{calendarGrid,commands,dueGroups,localDate,localTime}*.test.ts",
  "<rootDir>/src/domain/{notificationPlan.property,projection,recurrence,taskFilter}*.test.ts",
  "<rootDir>/src/format/DateFormatter.test.ts",
  "<rootDir>/src/storage/Repository.contract.test.ts",
];

const DATE_TEST_TIME_ZONES = [
  "UTC",
  "America/Santiago", // Daylight saving skips midnight.
  "Australia/Lord_Howe", // Daylight saving shifts by 30 minutes.
  "Pacific/Kiritimati", // UTC+14, and December 31, 1994 does not exist.
];

const sharedConfig = { moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" } };

function createNodeProject(displayName, testMatch, timeZone) {
  return {
    ...sharedConfig,
    displayName,
    testMatch,
    testEnvironment: "<rootDir>/test/logic/TimeZoneEnvironment.js",
    testEnvironmentOptions: { timeZone },
    // Compiles as Metro does for Hermes. Babel's default profile rewrites Unicode regular
    // expressions into ones that treat lone surrogates differently.
    transform: { "\\.[jt]sx?$": ["babel-jest", { caller: { name: "jest", engine: "hermes" } }] },
    restoreMocks: true,
  };
}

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
  maxWorkers: "100%",
  projects: [
    createNodeProject("logic", [LOGIC_TESTS], "Europe/London"),
    ...DATE_TEST_TIME_ZONES.map((timeZone) => createNodeProject(timeZone, DATE_TESTS, timeZone)),
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
