export { EditScreen as default } from "@/features/editor/edit-screen";
