export { ExportScreen as default } from "../../../../export/export-screen";
