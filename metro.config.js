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

// A browser parses a whole bundle before it runs any, so a web build starts with Daily's code alone.
// The router's list of routes gets a stand-in for each other route, which loads them all later.
const ROUTE_LIST = /src[\\/]app\?ctx=/;
const FIRST_ROUTES = /(_layout|\(tabs\)[\\/]index)\.tsx$/;
const STAND_IN = {
  type: "sourceFile",
  filePath: require.resolve("./src/components/shell/code/LaterRoute.tsx"),
};
config.resolver.resolveRequest = (context, name, platform) =>
  platform === "web" &&
  !context.dev &&
  ROUTE_LIST.test(context.originModulePath) &&
  name.endsWith(".tsx") &&
  !FIRST_ROUTES.test(name)
    ? STAND_IN
    : context.resolveRequest(context, name, platform);

// NativeWind's default of 14 would make everything smaller on phones than in the browser.
module.exports = withNativeWind(config, { input: "./src/global.css", inlineRem: 16 });
