const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");
const typescriptEslint = require("typescript-eslint");

const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**", "e2e/**"];

/** Each directory of `src/`, with the other directories that it may import. */
const LAYER_DEPENDENCIES = {
  domain: [],
  services: ["domain"],
  format: ["domain", "services"],
  theme: [],
  state: ["domain", "services", "format"],
  components: ["domain", "services", "format", "theme"],
  screens: ["domain", "services", "format", "theme", "state", "components"],
  app: ["domain", "screens"],
  storage: ["domain", "services"],
  platform: ["domain", "services", "theme", "components", "storage"],
};

const layerZones = Object.entries(LAYER_DEPENDENCIES).map(([layer, dependencies]) => ({
  target: `./src/${layer}`,
  from: "./src",
  except: [layer, ...dependencies].map((directory) => `./${directory}`),
  message: `src/${layer} may import only: ${dependencies.join(", ") || "itself"}.`,
}));

const NETWORK_MESSAGE = "Shipped code must not use the network. See docs/privacy.md.";
const ENVIRONMENT_MESSAGE =
  "Shipped code must not branch on the environment. Pass a service from the entry point.";

const RESTRICTED_GLOBALS = [
  ...["fetch", "XMLHttpRequest", "WebSocket", "EventSource", "navigator"].map((name) => ({
    name,
    message: NETWORK_MESSAGE,
  })),
  ...["__DEV__", "process"].map((name) => ({ name, message: ENVIRONMENT_MESSAGE })),
];

const PUSH_FUNCTIONS = [
  "addPushTokenListener",
  "getDevicePushTokenAsync",
  "getExpoPushTokenAsync",
  "setAutoServerRegistrationEnabledAsync",
  "subscribeToTopicAsync",
  "unregisterForNotificationsAsync",
  "unsubscribeFromTopicAsync",
];

const offlineRules = {
  "no-restricted-globals": [
    "error",
    { globals: RESTRICTED_GLOBALS, checkGlobalObject: true, globalObjects: ["global"] },
  ],
  "no-restricted-imports": [
    "error",
    {
      patterns: [
        { group: ["expo/fetch", "expo-file-system", "expo-updates"], message: NETWORK_MESSAGE },
        { group: ["expo-router/head"], message: "It publishes screens to Handoff and Spotlight." },
      ],
    },
  ],
  "no-restricted-syntax": [
    "error",
    {
      selector: `Identifier[name=/^(${PUSH_FUNCTIONS.join("|")})$/]`,
      message: "Push token and topic functions contact a server. Use local notifications.",
    },
    {
      // A remote image or font needs only a URL.
      selector:
        ":matches(Literal[value=/^(http|ws)s?:/], TemplateElement[value.raw=/^(http|ws)s?:/])",
      message: NETWORK_MESSAGE,
    },
  ],
};

module.exports = defineConfig([
  globalIgnores([
    "**/.expo",
    "android",
    "ios",
    "dist",
    "coverage",
    "test-results",
    "**/expo-env.d.ts",
  ]),
  expoConfig,
  {
    rules: {
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          pathGroups: [
            // A native module's mock must be registered before its library is imported.
            { pattern: "{..,../..,../../..}/test/native-modules/*", group: "builtin" },
            { pattern: "@/**", group: "internal" },
          ],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      // These parse every imported package, and `tsc` reports the same faults.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/default": "off",
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/switch-exhaustiveness-check": "error",
    },
  },
  {
    files: ["index.ts", "src/**"],
    ignores: TEST_FILES,
    rules: {
      ...offlineRules,
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...layerZones,
            {
              target: ["./index.ts", "./src"],
              from: ["./dev", "./test", "./e2e", "./bench", "./scripts"],
              message: "Shipped code must not import development code.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["src/domain/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            { regex: "^(?!\\./|dayjs|zod/)", message: "src/domain may import only dayjs and zod." },
          ],
        },
      ],
    },
  },
]);
