const { readdirSync } = require("node:fs");
const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const simpleImportSort = require("eslint-plugin-simple-import-sort");

const TEST_FILES = ["**/*.test.ts", "**/*.test.tsx", "e2e/**/*.spec.ts"];

/** Each layer may import only the layers below it. */
const LAYERS = [
  ["dev", "e2e"],
  ["index.ts", "app"],
  ["src/bootstrap"],
  ["src/domains"],
  ["src/sync", "src/components"],
  ["src/scoring"],
  ["src/api", "src/services", "src/theme"],
  ["src/utils"],
];

const layerZones = LAYERS.slice(1).flatMap((layer, index) =>
  layer.map((target) => ({
    target,
    from: LAYERS.slice(0, index + 2)
      .flat()
      .filter((source) => source !== target),
    message: "Imports point down the layers listed in eslint.config.js.",
  }))
);

const domainNames = readdirSync("src/domains");
const domainIndexes = domainNames.map((name) => `./${name}/index.ts`);
const domainMessage = "Import a domain through its index.ts.";
const domainZones = [
  {
    target: ["app", "src/bootstrap"],
    from: "src/domains",
    except: domainIndexes,
    message: domainMessage,
  },
  ...domainNames.map((name) => ({
    target: `src/domains/${name}`,
    from: "src/domains",
    except: [`./${name}`, ...domainIndexes],
    message: domainMessage,
  })),
];

const oversizedImports = [
  {
    name: "tamagui",
    message: "Import from @tamagui/core or @tamagui/stacks, to keep the bundle small.",
  },
  { name: "date-fns", message: "Import from date-fns/<function>, to keep the bundle small." },
];

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "android", "ios", "server", "src/api/generated"]),
  expoConfig,
  {
    plugins: { "simple-import-sort": simpleImportSort },
    settings: {
      "import/resolver": { typescript: true },
      "import/ignore": ["node_modules", "generated"],
    },
    rules: {
      "simple-import-sort/imports": "error",
      "no-restricted-imports": ["error", { paths: oversizedImports }],
      // tsc reports these, and far faster.
      "import/default": "off",
      "import/export": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.js", "**/*.mjs"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones: [...layerZones, ...domainZones] }],
    },
  },
  {
    files: ["src/sync/**", "src/scoring/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["react", "react-native*", "expo", "expo-*"] },
      ],
    },
  },
]);
