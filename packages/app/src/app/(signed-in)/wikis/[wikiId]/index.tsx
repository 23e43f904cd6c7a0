export { Sidebar as default } from "../../../../shell/sidebar";
