// Themes must be registered before the router loads any screen's style sheet.
import "@/styles/register-themes";
import "expo-router/entry";
import { startCrashReports } from "@/device/crash-reports";

// The app works the same without them.
startCrashReports().catch(() => undefined);
