const path = require("node:path");

/** Jest loads these from source, so Babel has to compile them. */
const UNCOMPILED =
  "react-native|@react-native|expo|@expo|standard-navigation|@shopify/flash-list|@gorhom|github-slugger|markdown-it-cjk-friendly|get-east-asian-width";

function folderOf(name) {
  return require.resolve(name).replace(/[\\/]dist[\\/].*/, "");
}

function project(platform) {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    rootDir: __dirname,
    testMatch: ["<rootDir>/src/**/*.native.test.tsx"],
    resolver: "react-native-worklets/jest/resolver.js",
    setupFiles: [...preset.setupFiles, "<rootDir>/src/testing/native-modules.ts"],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      "^@/(.*)$": "<rootDir>/src/$1",
      // The calls go to a real server, so these need their Node builds.
      "^axios$": require.resolve("axios"),
      "^pkce-challenge$": require.resolve("pkce-challenge"),
      "^lucide-react-native/icons/(.*)$": path.join(
        folderOf("lucide-react-native"),
        "dist/cjs/icons/$1.js",
      ),
    },
  };
}

// Leaves Node's fetch in place, for the MCP client.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

module.exports = {
  projects: [project("ios"), project("android")],
  globalSetup: "<rootDir>/src/testing/start-server.js",
  globalTeardown: "<rootDir>/src/testing/stop-server.js",
  // Tests wait on conditions, so this only bounds a hang, and the first compile, on a busy machine.
  testTimeout: 240_000,
};
