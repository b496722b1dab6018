const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

/** A layer imports only from itself and from the layers after it. */
const LAYERS = [
  ["dev", "tests", "e2e", "bench", "scripts"],
  ["index.ts"],
  ["app"],
  ["components"],
  ["src/features"],
  ["src/services", "src/database"],
  ["src/theme", "src/i18n", "lib"],
  ["src/types"],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

const TEST_FILES = ["**/*.test.{ts,tsx}", "tests/**", "e2e/**", "bench/**"];

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "ios", "android", "screenshots", "test-results"]),
  expoConfig,
  prettierConfig,
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "internal", ["parent", "sibling"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          pathGroupsExcludedImportTypes: [],
          "newlines-between": "always",
          alphabetize: { order: "asc" },
        },
      ],
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          name: "lucide-react-native",
          allowTypeImports: true,
          message: "Import lucide-react-native/icons/<name>: the package root bundles every icon.",
        },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": ["error", { zones: layerZones }],
      // The app makes no network request.
      "no-restricted-globals": ["error", "fetch", "XMLHttpRequest", "WebSocket"],
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
]);
