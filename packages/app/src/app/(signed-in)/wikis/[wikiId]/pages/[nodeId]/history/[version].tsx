export { VersionScreen as default } from "@/features/history/version-screen";
