const expo = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");

const within = (folder, names) => names.map((name) => `./src/${folder}/${name}`);
const forbid = (target, from) => ({ target, from });
/** No member of a set may import another. */
const apart = (folders) =>
  folders.map((folder) =>
    forbid(
      folder,
      folders.filter((other) => other !== folder),
    ),
  );

const FEATURES = within("components", [
  "daily",
  "datePlace",
  "finder",
  "yijing",
  "channels",
  "bazi",
  "biorhythm",
  "records",
  "metronome",
  "settings",
  "backup",
  "pointPage",
  "school",
]);
const SHARED = ["shell", "paywall", "reorder", "points"];
const STATE = within("lib", ["hooks", "stores", "moment", "navigation"]);
const SERVICES = within("lib", [
  "persistence",
  "backup",
  "places",
  "device",
  "edition",
  "i18n",
  "theme",
  "exposure",
]);
const CORE_SUBJECTS = within("lib/core", ["methods", "bazi", "yijing", "biorhythm"]);

/** app → components → lib → constants → types, never upwards. */
const IMPORT_DIRECTION = [
  forbid("./src", "./src/app"),
  forbid(["./src/lib", "./src/constants", "./src/types"], "./src/components"),
  forbid(["./src/constants", "./src/types"], "./src/lib"),
  ...apart(FEATURES),
  forbid(within("components", ["fields", ...SHARED, "ui"]), FEATURES),
  forbid(within("components", [...SHARED, "ui"]), "./src/components/fields"),
  forbid("./src/components/ui", [
    ...within("components", SHARED),
    "./src/types",
    ...within("lib", ["core", "stores", "i18n", "edition"]),
  ]),
  forbid("./src/lib/stores", within("lib", ["hooks", "moment", "navigation"])),
  forbid(SERVICES, STATE),
  forbid("./src/lib/core", [...SERVICES, ...STATE]),
  ...apart(CORE_SUBJECTS),
  forbid(within("lib/core", ["calendar", "channels"]), CORE_SUBJECTS),
];

const NOT_IN_HERMES = "Hermes lacks this, or takes it from the phone.";
const LOCAL_TIME = "Local time differs between engines; use lib/core/calendar.";

const UNSAFE_BUILT_INS = [
  ...[
    "toSorted",
    "groupBy",
    "fromAsync",
    "isWellFormed",
    "toWellFormed",
    "union",
    "intersection",
    "difference",
    "symmetricDifference",
    "isSubsetOf",
    "isSupersetOf",
    "isDisjointFrom",
  ].map((property) => ({ property, message: NOT_IN_HERMES })),
  ...[
    "DateTimeFormat",
    "RelativeTimeFormat",
    "ListFormat",
    "DisplayNames",
    "Segmenter",
    "Locale",
    "supportedValuesOf",
  ].map((property) => ({ object: "Intl", property, message: NOT_IN_HERMES })),
  ...[
    "getFullYear",
    "getMonth",
    "getDate",
    "getDay",
    "getHours",
    "getMinutes",
    "toLocaleDateString",
    "toLocaleTimeString",
  ].map((property) => ({ property, message: LOCAL_TIME })),
];

const ITERATOR_HELPER = {
  selector:
    "CallExpression[callee.property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/][callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.callee.object.name!='Object']",
  message: "Hermes has no iterator helpers; spread into an array first.",
};

const ICON_BARREL = {
  name: "lucide-react-native",
  allowTypeImports: true,
  message: "Import icons singly; the barrel adds 2 MB.",
};

module.exports = defineConfig([
  { ignores: ["dist", ".expo", "test-results", "expo-env.d.ts"] },
  expo,
  { settings: { "import/resolver": { typescript: true } } },
  { files: ["*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["src/**/*.{ts,tsx}", "scripts/**/*.ts"],
    ignores: ["**/__tests__/**"],
    rules: { "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }] },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: ["**/__tests__/**"],
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones: IMPORT_DIRECTION }],
      "no-restricted-imports": ["error", { paths: [ICON_BARREL] }],
      "no-restricted-properties": ["error", ...UNSAFE_BUILT_INS],
      "no-restricted-globals": ["error", "Iterator", "Temporal"],
      "no-restricted-syntax": ["error", ITERATOR_HELPER],
      "react/jsx-no-literals": ["error", { allowedStrings: ["·", "–", "→", ":"] }],
    },
  },
  {
    files: ["src/lib/core/**/*.ts"],
    ignores: ["**/__tests__/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^(?!\\.|moment-timezone/)",
              message: "The core loads in plain Node: relative imports only.",
            },
          ],
        },
      ],
    },
  },
]);
