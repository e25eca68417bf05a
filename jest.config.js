const androidPreset = require("jest-expo/android/jest-preset");
const iosPreset = require("jest-expo/ios/jest-preset");

// West of UTC, where a calendar date that is parsed as an instant shifts by a day.
process.env.TZ = "America/Los_Angeles";
// Expo's own fetch is native; msw intercepts the global one.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";
process.env.EXPO_PUBLIC_API_URL = "http://api.test";

/** Name prefixes of the packages that ship ES modules or untranspiled sources. */
const TRANSFORMED_PACKAGES = [
  "(@|jest-)?expo",
  "@?react-native",
  "@gorhom",
  "@sentry",
  "@shopify",
  "@open-draft",
  "(openapi-)?msw",
  "(react-)?i18next",
  "kdbush",
  "rettime",
  "standard-navigation",
  "supercluster",
  "until-async",
];

function createProject({ watchPlugins, passWithNoTests, ...preset }, testMatch) {
  const [babelJest, babelOptions] = preset.transform["\\.[jt]sx?$"];
  const compilerCaller = { ...babelOptions.caller, supportsReactCompiler: true };
  return {
    ...preset,
    roots: ["<rootDir>/src"],
    testMatch,
    resolver: "react-native-reanimated/jest/resolver",
    moduleNameMapper: { "^@/assets/(.*)$": "<rootDir>/assets/$1", ...preset.moduleNameMapper },
    transform: {
      // The app relies on React Compiler for memoization, so its tests run compiled code too.
      "^(?!.*(node_modules|__tests__)).*\\.tsx?$": [
        babelJest,
        { ...babelOptions, caller: compilerCaller },
      ],
      "\\.mjs$": [babelJest, babelOptions],
      ...preset.transform,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: [...preset.setupFiles, "<rootDir>/src/testing/jest-mocks.ts"],
    setupFilesAfterEnv: ["<rootDir>/src/testing/jest-setup.ts"],
    clearMocks: true,
    fakeTimers: { doNotFake: ["nextTick", "queueMicrotask", "setImmediate", "clearImmediate"] },
  };
}

/** @type {import("jest").Config} */
module.exports = {
  // A test's first render loads its modules, which takes long on a cold transform cache.
  testTimeout: 300_000,
  // Jest would leave one of a CI machine's two cores idle.
  ...(process.env.CI && { maxWorkers: 2 }),
  projects: [
    createProject(iosPreset, ["**/__tests__/**/*.test.ts?(x)"]),
    createProject(androidPreset, ["**/__tests__/**/*.platforms.test.ts?(x)"]),
  ],
};
