export { WikiHomeScreen as default } from "@/shell/wiki-home-screen";
