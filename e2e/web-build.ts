import { existsSync } from "node:fs";
import path from "node:path";
import type { TestPerson } from "@aiwiki/server/testing/test-wiki";
import type { BrowserContextOptions } from "@playwright/test";

/** The folder of the app's web build. */
export function webBuild(): string {
  const folder = path.resolve(import.meta.dirname, "../packages/app/dist");
  if (!existsSync(path.join(folder, "index.html"))) {
    throw new Error("The app has no web build yet. Run `npm run build` first.");
  }
  return folder;
}

/** A browser's storage as the app leaves it after this person signs in. */
export function signedInStorage(
  origin: string,
  { token, user }: TestPerson,
): BrowserContextOptions["storageState"] {
  const value = JSON.stringify({ server: origin, token, user });
  return { cookies: [], origins: [{ origin, localStorage: [{ name: "session", value }] }] };
}
