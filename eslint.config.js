import expo from "eslint-config-expo/flat.js";
import prettier from "eslint-config-prettier";
import a11y from "eslint-plugin-react-native-a11y";
import globals from "globals";

const forbidImports = (...patterns) => ({
  "no-restricted-imports": ["error", { patterns }],
});
const appCode = {
  regex: "^(~/|@mountain-rescue/app|(\\.\\./)+app/)",
  message: "Share code with the app through core.",
};
const serverCode = {
  regex: "^(\\.\\./)+server/",
  message: "Share code with the server through core.",
};

export default [
  { ignores: ["dist*/", "app/{.expo,android,ios}/", "test-results/"] },
  ...expo,
  prettier,
  {
    languageOptions: { ecmaVersion: "latest" },
    settings: {
      "import/resolver": { typescript: { project: "app/jsconfig.json" } },
    },
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "import/named": "error",
      "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
      "react-hooks/exhaustive-deps": "error",
    },
  },
  {
    files: ["{server,scripts,tests,bench}/**", "*.js", "app/*.config.js"],
    languageOptions: { globals: globals.node },
  },
  {
    // Playwright's fixtures call a function named `use`.
    files: ["{tests,bench,scripts}/**"],
    rules: { "react-hooks/rules-of-hooks": "off" },
  },
  {
    // Its packages are installed only by someone who derives the data again.
    files: ["scripts/geodata/**"],
    rules: { "import/no-unresolved": "off" },
  },
  { files: ["server/**"], rules: forbidImports(appCode) },
  {
    files: ["core/**"],
    ignores: ["**/*.test.js", "core/testing/**"],
    rules: forbidImports(appCode, serverCode, {
      regex: "^(node:|react|expo)",
      message: "core holds pure functions: no React and no I/O.",
    }),
  },
  {
    files: ["app/**"],
    plugins: { "react-native-a11y": a11y },
    rules: {
      ...a11y.configs.all.rules,
      // A hint on every label is noise to someone using a screen reader.
      "react-native-a11y/has-accessibility-hint": "off",
      ...forbidImports(serverCode),
    },
  },
  {
    files: ["app/src/engine/**"],
    ignores: ["**/*.test.js", "app/src/engine/testing/**"],
    rules: forbidImports(serverCode, {
      regex: "^(?!@mountain-rescue/core/|\\.{1,2}/.*\\.js$)",
      message: "The engine imports only core and relative .js paths.",
    }),
  },
  {
    files: ["app/**/*.test.js", "app/testing/**", "app/**/__mocks__/**"],
    ignores: ["app/src/engine/**"],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
];
