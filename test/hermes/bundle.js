/** Prints `main.ts` as one script that both Node and the command-line Hermes can run. */
const { readFileSync } = require("node:fs");
const { transformSync } = require("@babel/core");
const { build } = require("esbuild");

const PHONE = require.resolve("./phone.ts");

/** As one string, a large table costs Babel nothing. */
const tablesAsText = {
  name: "tables as text",
  setup: ({ onLoad }) =>
    onLoad({ filter: /\.json$/ }, ({ path }) => ({
      contents: `module.exports = JSON.parse(${JSON.stringify(readFileSync(path, "utf8"))})`,
    })),
};

build({
  entryPoints: [require.resolve("./main.ts")],
  bundle: true,
  write: false,
  loader: { ".bin": "binary" },
  target: "es2022",
  plugins: [tablesAsText],
  alias: {
    "@react-native-async-storage/async-storage": PHONE,
    "expo-constants": PHONE,
    "expo-localization": PHONE,
  },
}).then(({ outputFiles: [{ text }] }) => {
  const preset = {
    unstable_transformProfile: "hermes-v0",
    enableBabelRuntime: false,
    worklets: false,
    reanimated: false,
  };
  const options = { filename: "probes.js", configFile: false, envName: "production", compact: false };
  console.log(transformSync(text, { ...options, presets: [["babel-preset-expo", preset]] }).code);
});
