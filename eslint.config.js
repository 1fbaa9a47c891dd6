const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

// Node and Chromium have these, so no test would catch their use.
const BUILT_INS_MISSING_FROM_HERMES = [
  "toSorted",
  "groupBy",
  "fromAsync",
  "PluralRules",
  "RelativeTimeFormat",
  "ListFormat",
  "DisplayNames",
  "Segmenter",
];

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "server/", "src/lib/apiTypes.d.ts"] },
  expoConfig,
  {
    rules: {
      curly: ["error", "multi-line"],
      "import/order": ["error", { alphabetize: { order: "asc" } }],
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
    },
  },
  {
    files: ["index.js", "src/**/*.js"],
    ignores: ["**/*.test.js"],
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "no-restricted-properties": [
        "error",
        ...BUILT_INS_MISSING_FROM_HERMES.map((property) => ({
          property,
          message: "Hermes lacks it.",
        })),
      ],
      "no-restricted-imports": [
        "error",
        {
          paths: [
            { name: "lucide-react-native", message: "Import lucide-react-native/icons/NAME." },
            { name: "date-fns", message: "Import date-fns/NAME." },
            { name: "react-native", importNames: ["Alert"], message: "Use components/ui/Dialog." },
          ],
          patterns: [{ regex: "/(dev|tests)/", message: "Production code imports no dev code." }],
        },
      ],
    },
  },
  {
    files: ["src/services/*Api.js"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: ":not(TaggedTemplateExpression) > TemplateLiteral",
          message: "Tag the path with encodePath.",
        },
      ],
    },
  },
  {
    files: ["*.config.js", "dev/**", "tests/**", "**/*.test.js"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
