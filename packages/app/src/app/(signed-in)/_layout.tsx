export { SignedInLayout as default } from "../../shell/signed-in-layout";
export { CrashScreen as ErrorBoundary } from "../../crash/crash-screen";
