module.exports = {
  rootDir: "../..",
  roots: ["<rootDir>/test/native"],
  testTimeout: 300_000,
};
