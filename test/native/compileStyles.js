/** Prints the stylesheet as Metro compiles it for the platform in NATIVEWIND_OS. */
const { readFileSync } = require("node:fs");
const { cssToReactNativeRuntimeOptions } = require("nativewind/dist/metro/common");
const postcss = require("postcss");
const { cssToReactNativeRuntime } = require("react-native-css-interop/dist/css-to-rn");
const tailwind = require("tailwindcss");

const from = "src/global.css";

postcss(tailwind("tailwind.config.ts"))
  .process(readFileSync(from, "utf8"), { from })
  .then(({ css }) => {
    const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
    console.log(JSON.stringify(styles));
  });
