const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

// Top first. A directory imports only from its own layer and those below.
const LAYERS = [
  ["navigation"],
  ["screens"],
  ["components"],
  ["hooks"],
  ["stores"],
  ["api", "services"],
  ["locales", "utils", "constants"],
];
// The navigation ref imports nothing from the app.
const LAYER_EXCEPTIONS = { navigation: ["./navigationRef.js"] };
const NODE_GLOBALS = ["__dirname", "Buffer"];
const JEST_GLOBALS = ["jest", "test", "describe", "expect", "beforeAll", "beforeEach", "afterAll", "afterEach"];

const declareGlobals = (names) => Object.fromEntries(names.map((name) => [name, "readonly"]));

const layerZones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index)
    .flat()
    .map((upperDirectory) => ({
      target: layer.map((directory) => `./app/${directory}`),
      from: `./app/${upperDirectory}`,
      except: LAYER_EXCEPTIONS[upperDirectory] ?? [],
      message: `app/${upperDirectory} is a higher layer.`,
    })),
);

const developmentZone = {
  target: ["./app", "./App.jsx", "./index.js"],
  from: ["./dev", "./tests", "./e2e", "./test-data"],
  message: "Production code must not import development code.",
};

const requestZone = {
  target: ["./app/screens", "./app/components"],
  from: "./app/api/generated",
  message: "Call operations from a hook.",
};

const environmentSwitches = [
  { selector: "Identifier[name='__DEV__']", message: "Pass a stand-in from dev/ instead of checking __DEV__." },
  { selector: "BinaryExpression > Literal[value='web']", message: "Pass a stand-in from dev/ for the browser." },
];

const colorLiteral = {
  selector: "Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\(|(white|black)$)/i]",
  message: "Use a color from app/constants/theme.",
};

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "android/", "ios/", "server/", "test-results/", "**/*.d.ts"]),
  expoConfig,
  {
    rules: {
      eqeqeq: ["error", "smart"],
      "import/named": "error",
      "import/no-restricted-paths": ["error", { zones: [...layerZones, developmentZone, requestZone] }],
      "max-lines": ["error", 300],
    },
  },
  {
    files: ["app/**", "App.jsx", "index.js"],
    rules: {
      "no-console": ["error", { allow: ["error"] }],
      "no-restricted-imports": ["error", { name: "axios", message: "Call an operation of app/api/generated." }],
      "no-restricted-syntax": ["error", ...environmentSwitches, colorLiteral],
    },
  },
  { files: ["app/api/**"], rules: { "no-restricted-imports": "off", "max-lines": "off" } },
  { files: ["app/constants/**"], rules: { "no-restricted-syntax": ["error", ...environmentSwitches] } },
  {
    files: ["**/*.config.js", "**/scripts/**", "e2e/**", "tests/**"],
    languageOptions: { globals: declareGlobals(NODE_GLOBALS) },
  },
  { files: ["tests/**"], languageOptions: { globals: declareGlobals(JEST_GLOBALS) } },
  // Playwright's fixture callback is named use(), and a fixture without dependencies takes an empty pattern.
  { files: ["e2e/**"], rules: { "react-hooks/rules-of-hooks": "off", "no-empty-pattern": "off" } },
]);
