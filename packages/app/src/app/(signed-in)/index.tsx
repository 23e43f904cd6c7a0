export { WikiListScreen as default } from "../../wikis/wiki-list-screen";
