import Constants from "expo-constants";
import { Platform } from "react-native";
import { isFault, scrub } from "./scrub-error";

let record: ((error: Error) => void) | undefined;

/** Starts Crashlytics in a build that has Firebase's files. In any other, reports are dropped. */
export async function startCrashReports(): Promise<void> {
  const platforms: unknown = Constants.expoConfig?.extra?.["crashReportPlatforms"];
  // Merely importing Firebase throws where its native part is not linked.
  if (!Array.isArray(platforms) || !platforms.includes(Platform.OS)) return;
  const { getCrashlytics, recordError } = await import("@react-native-firebase/crashlytics");
  const crashlytics = getCrashlytics();
  record = (error) => recordError(crashlytics, error);
  // Crashlytics has just put in its own handler for crashes, which would send their messages.
  // Its hook for rejections is on a Promise polyfill that Hermes doesn't use.
  const reportCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    if (__DEV__) console.error(error);
    reportCrash(scrub(error), isFatal);
  });
}

/** Reports an error that the app has survived. */
export function reportError(error: unknown): void {
  if (isFault(error)) record?.(scrub(error));
}
