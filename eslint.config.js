const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier");
const { defineConfig, globalIgnores } = require("eslint/config");

/** Each layer may import only from itself and the layers after it. */
const LAYERS = ["app", "screens", "components", "hooks", "state", "api"];
const BASE_DIRECTORIES = ["platform", "utils", "constants", "i18n"];

const HERMES_MESSAGE = "Hermes does not implement this API.";
const MISSING_INTL_APIS = [
  "DisplayNames",
  "ListFormat",
  "PluralRules",
  "RelativeTimeFormat",
  "Segmenter",
];

const devImportPattern = {
  regex: "^(@/)?(\\.\\.?/)+dev(/|$)",
  message: "Production code must not import from dev/.",
};

function createLayerPattern(forbiddenLayers) {
  return {
    regex: `^(@/|(\\.\\./)+)(${forbiddenLayers.join("|")})(/|$)`,
    message: `Imports run one way: ${LAYERS.join(" → ")} → ${BASE_DIRECTORIES.join(", ")}.`,
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ["**/__tests__/**"],
    rules: { "no-restricted-imports": ["error", { patterns: [devImportPattern, ...patterns] }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    "server/",
    "ios/",
    "android/",
    "**/dist/",
    "**/.expo/",
    "**/.cache/",
    "**/expo-env.d.ts",
    "src/api/schema.d.ts",
  ]),
  // Expo's TypeScript settings match .ts and .tsx only.
  expoConfig.map((config) =>
    config.files?.includes("**/*.ts")
      ? { ...config, files: [...config.files, "**/*.mts"] }
      : config,
  ),
  prettierConfig,
  {
    linterOptions: { noInlineConfig: true },
    rules: {
      // The compiler reports these, without parsing every dependency again.
      "import/export": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    files: ["**/*.{ts,mts,tsx}"],
    rules: {
      "@typescript-eslint/ban-ts-comment": "error",
      "@typescript-eslint/consistent-type-assertions": ["error", { assertionStyle: "never" }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["index.ts", "src/**"],
    rules: { "no-restricted-imports": ["error", { patterns: [devImportPattern] }] },
  },
  {
    files: ["index.ts", "src/**"],
    ignores: ["**/__tests__/**"],
    rules: {
      "no-console": "error",
      // Reports a component that React Compiler would skip, and so leave unmemoized.
      "react-hooks/todo": "error",
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: HERMES_MESSAGE },
        { object: "Array", property: "fromAsync", message: HERMES_MESSAGE },
        ...MISSING_INTL_APIS.map((property) => ({
          object: "Intl",
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: "Property[key.name='notation'][value.value='compact']",
          message: HERMES_MESSAGE,
        },
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: "Browser behaviour belongs in a stand-in under dev/.",
        },
      ],
    },
  },
  LAYERS.slice(1).map((layer) =>
    restrictImports(
      [`src/${layer}/**`],
      [createLayerPattern(LAYERS.slice(0, LAYERS.indexOf(layer)))],
    ),
  ),
  restrictImports(
    BASE_DIRECTORIES.map((directory) => `src/${directory}/**`),
    [
      createLayerPattern(LAYERS.filter((layer) => layer !== "api")),
      // Pure functions take API records as arguments.
      { ...createLayerPattern(["api"]), allowTypeImports: true },
    ],
  ),
  {
    // jest.mock factories cannot use import declarations.
    files: ["**/__tests__/**", "**/jest*", "test/**"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["*.config.js", "dev/*.config.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    // Node reads the environment at run time; only Metro needs static access.
    files: ["dev/scripts/**", "e2e/**"],
    rules: { "expo/no-dynamic-env-var": "off" },
  },
  {
    // Playwright names a fixture's callback `use` and requires a destructured first parameter.
    files: ["e2e/**"],
    rules: { "no-empty-pattern": "off", "react-hooks/rules-of-hooks": "off" },
  },
]);
