// Themes must be registered before the router loads any screen's style sheet.
import "@/styles/register-themes";
import "expo-router/entry";
import { watchBrowserHistory } from "@/device/browser-exits";
import { startCrashReports } from "@/device/crash-reports";

watchBrowserHistory();
// The app works the same without them.
startCrashReports().catch(() => undefined);
