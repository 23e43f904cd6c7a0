export { FilesScreen as default } from "@/features/files/files-screen";
