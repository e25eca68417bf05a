import js from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

export default defineConfig([
  globalIgnores(["dist/", ".data/"]),
  js.configs.recommended,
  typescript.configs.strict,
  {
    linterOptions: { noInlineConfig: true },
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/consistent-type-assertions": ["error", { assertionStyle: "never" }],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["src/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^(\\.\\./)+(dev|test|bench)(/|$)",
              message: "Production code must not import from dev/, test/ or bench/.",
            },
          ],
        },
      ],
    },
  },
]);
