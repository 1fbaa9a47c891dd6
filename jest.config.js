const { availableParallelism } = require("node:os");

// More servers could exceed PostgreSQL's default limit of 100 connections.
const MAX_WORKER_COUNT = 6;

const TRANSFORMED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "@gorhom",
  "@shopify/flash-list",
  "@bugsnag",
  "lucide-react-native",
  "supercluster",
  "kdbush",
];

// No code under these paths depends on the platform, so one preset covers them.
const PLATFORM_INDEPENDENT_PATHS = [
  "<rootDir>/dev/scripts/",
  "<rootDir>/src/(constants|utils|validation)/",
  "<rootDir>/tests/release/appConfig",
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/dev", "<rootDir>/tests"],
    testMatch: ["**/*.test.js"],
    testPathIgnorePatterns: platform === "android" ? PLATFORM_INDEPENDENT_PATHS : [],
    testEnvironment: "<rootDir>/tests/support/node/PhoneEnvironment.js",
    setupFilesAfterEnv: ["<rootDir>/tests/support/setUpJest.js"],
    resolver: "react-native-worklets/jest/resolver.js",
    transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      "/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/",
    ],
    moduleNameMapper: {
      "^@gorhom/bottom-sheet$": "<rootDir>/node_modules/@gorhom/bottom-sheet/src",
      "^axios$": "<rootDir>/node_modules/axios/dist/node/axios.cjs",
    },
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  globalSetup: "<rootDir>/tests/support/node/setUpRun.js",
  globalTeardown: "<rootDir>/tests/support/node/tearDownRun.js",
  // A worker often waits for a server or a timer, so one more than the cores keeps them busy.
  maxWorkers: Math.min(availableParallelism() + 1, MAX_WORKER_COUNT),
  testTimeout: 120_000,
  workerIdleMemoryLimit: "2GB",
};
