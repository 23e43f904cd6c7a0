export { CreateWikiScreen as default } from "../../wikis/create-wiki-screen";
