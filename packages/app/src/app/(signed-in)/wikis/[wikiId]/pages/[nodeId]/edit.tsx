export { EditScreen as default } from "../../../../../../editor/edit-screen";
