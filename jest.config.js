// The phone's zone in every test. It has daylight saving, and a test cannot set it for itself.
process.env.TZ = "Europe/London";

const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "tamagui",
  "@tamagui",
  "@shopify/flash-list",
  "gifted-charts-core",
  "@bugsnag",
];

const sharedOptions = {
  roots: ["<rootDir>/src", "<rootDir>/dev"],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@dev/(.*)$": "<rootDir>/dev/$1",
    // Tests talk to real servers, which needs the Node builds.
    "^axios$": require.resolve("axios"),
    "^uuid$": require.resolve("uuid"),
    // The package's "react-native" entry, as in Metro. Its "main" has an outdated JSX transform.
    "^react-native-draggable-flatlist$": "react-native-draggable-flatlist/src",
  },
};

/** Tests that depend on the platform, and so run under both presets. */
const PLATFORM_TESTS = ["<rootDir>/src/{services,bootstrap}/**/*.test.{ts,tsx}"];

/**
 * @param {"ios" | "android"} platform
 * @param {string[]} testMatch
 */
function buildPhoneProject(platform, testMatch) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: "react-native-worklets/jest/resolver.js",
    transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
    setupFilesAfterEnv: ["<rootDir>/dev/testing/setupPhoneTests.ts"],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: "logic",
      testMatch: ["**/*.test.ts"],
      testPathIgnorePatterns: ["/src/services/", "/src/bootstrap/"],
    },
    buildPhoneProject("ios", ["**/*.test.tsx", ...PLATFORM_TESTS]),
    buildPhoneProject("android", PLATFORM_TESTS),
  ],
};
