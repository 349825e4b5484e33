module.exports = {
  preset: "jest-expo",
  resolver: "react-native-worklets/jest/resolver.js",
  roots: ["<rootDir>/src", "<rootDir>/test"],
  testMatch: ["**/*.test.ts?(x)"],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  testTimeout: 60_000,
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
