import path from "node:path";
import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": path.join(import.meta.dirname, "packages/app/src") } },
  test: {
    include: ["packages/*/src/**/*.test.ts"],
    globalSetup: ["packages/server/src/testing/vitest-global-setup.ts"],
    // Tests wait on conditions, so these only bound a hang on a busy machine.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
