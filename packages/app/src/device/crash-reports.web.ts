// Crashlytics has no web SDK, so the web build drops its reports.

export async function startCrashReports(): Promise<void> {}

export function reportError(_error: unknown): void {}
