import { execFile } from "node:child_process";
import { cp, readFile, symlink, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { temporaryFolder } from "@aiwiki/server/testing/temporary-folder";
import { expect, test } from "vitest";

const root = path.resolve(import.meta.dirname, "..");
const APP_FILES = [
  "package.json",
  "app.config.js",
  "firebase-files.cjs",
  "react-native.config.js",
  "assets",
];
const FIREBASE_FILES = {
  "google-services.json": "{}",
  "GoogleService-Info.plist": '<?xml version="1.0"?><plist version="1.0"><dict></dict></plist>',
};

// It writes the native projects from Expo's template, and needs neither platform's SDK.
test.for([false, true])(
  "expo prebuild succeeds for both platforms (with Firebase files: %s)",
  async (hasFirebase) => {
    const copy = await temporaryFolder();
    const app = path.join(copy, "packages/app");
    await cp(path.join(root, "package.json"), path.join(copy, "package.json"));
    for (const file of APP_FILES)
      await cp(path.join(root, "packages/app", file), path.join(app, file), { recursive: true });
    await symlink(path.join(root, "node_modules"), path.join(app, "node_modules"));
    for (const [name, content] of Object.entries(hasFirebase ? FIREBASE_FILES : {}))
      await writeFile(path.join(app, name), content);
    const run = async (program, ...args) => {
      const env = { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
      return (
        await promisify(execFile)(path.join(root, "node_modules/.bin", program), args, {
          cwd: app,
          env,
        })
      ).stdout;
    };
    const read = (file) => readFile(path.join(app, file), "utf8");

    await run("expo", "prebuild", "--no-install");

    const manifest = await read("android/app/src/main/AndroidManifest.xml");
    expect(manifest).toContain('android:usesCleartextTraffic="true"');
    expect(manifest).toContain('android:scheme="aiwiki"');
    const info = await read("ios/AIEditableWiki/Info.plist");
    expect(info).toContain("NSLocalNetworkUsageDescription");
    expect(info).toContain("<string>aiwiki</string>");
    expect((await read("android/app/build.gradle")).includes("crashlytics")).toBe(hasFirebase);
    expect(
      (await read("ios/AIEditableWiki/AppDelegate.swift")).includes("FirebaseApp.configure"),
    ).toBe(hasFirebase);
    for (const platform of ["android", "ios"]) {
      const { dependencies } = JSON.parse(
        await run(
          "expo-modules-autolinking",
          "react-native-config",
          "--json",
          "--platform",
          platform,
        ),
      );
      expect("@react-native-firebase/crashlytics" in dependencies, platform).toBe(hasFirebase);
      expect(dependencies).toHaveProperty("react-native-svg");
    }
  },
);
