export { DeletedScreen as default } from "@/features/history/feed/deleted-screen";
