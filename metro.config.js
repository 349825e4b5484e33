const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);

// The app config is inlined into transformed files, so a shared cache would leak one edition into the other.
config.cacheVersion = `edition-${process.env.APP_EDITION ?? "free"}`;

// The town list.
config.resolver.assetExts.push("bin");

// Modules are evaluated on first use, which keeps other screens and languages out of start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// NativeWind's default of 14 would make everything smaller on phones than in the browser.
module.exports = withNativeWind(config, { input: "./src/global.css", inlineRem: 16 });
