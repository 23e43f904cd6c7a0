export { PageScreen as default } from "../../../../../../page/page-screen";
