import { defineConfig } from "@playwright/test";
import { LAN_HOST, PHONE } from "./e2e/devices";
import { findBrowser } from "./scripts/find-browser.mjs";

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/global-setup.ts",
  fullyParallel: true,
  workers: "50%",
  reporter: "list",
  // Tests wait on conditions, so these only bound a hang on a busy machine.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: PHONE,
    locale: "en-US",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findBrowser(),
      args: [`--host-resolver-rules=MAP ${LAN_HOST} 127.0.0.1`],
    },
  },
});
