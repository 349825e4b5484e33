const shared = {
  resolver: "react-native-worklets/jest/resolver.js",
  roots: ["<rootDir>/src", "<rootDir>/test"],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  // Globals are slow to reach from Jest's sandbox, and the core calls Math millions of times.
  sandboxInjectedGlobals: ["Math"],
  moduleNameMapper: {
    "\\.css$": "<rootDir>/test/stand-ins/stylesheet.ts",
    "^lucide-react-native/icons/(.*)$": "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@assets/(.*)$": "<rootDir>/assets/$1",
    "^@test/(.*)$": "<rootDir>/test/$1",
  },
};

/** The app's source goes through React Compiler, as it does in a build. */
const compiledFor = (platform) => ({
  "^(?!.*(node_modules|__tests__)).*/src/(app|components|lib)/.*\\.tsx?$": [
    "babel-jest",
    { caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true } },
  ],
});

const project = (displayName, preset, platform, testMatch) => ({
  ...shared,
  displayName,
  preset,
  testMatch,
  transform: compiledFor(platform),
});

module.exports = {
  // With an empty cache, a file's first screen test also compiles every module that the screen loads.
  testTimeout: 180_000,
  projects: [
    project("app", "jest-expo", "ios", ["**/*.test.ts?(x)", "!**/test/native/**"]),
    ...["ios", "android"].map((os) => project(os, `jest-expo/${os}`, os, ["**/test/native/*.test.tsx"])),
  ],
};
