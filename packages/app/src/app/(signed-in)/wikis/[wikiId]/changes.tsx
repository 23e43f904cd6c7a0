export { ChangesScreen as default } from "@/features/history/feed/changes-screen";
