import { defineConfig } from "vitest/config";

// These run the built command as a process. `--mode full` runs the long form of each.
export default defineConfig(({ mode }) => ({
  test: {
    include: ["system-tests/**/*.test.ts"],
    globalSetup: ["packages/server/src/testing/vitest-global-setup.ts"],
    env: { FULL_FORM: mode === "full" ? "1" : "" },
    fileParallelism: mode !== "full",
    maxWorkers: 2,
    testTimeout: mode === "full" ? 1_200_000 : 300_000,
    hookTimeout: 300_000,
  },
}));
