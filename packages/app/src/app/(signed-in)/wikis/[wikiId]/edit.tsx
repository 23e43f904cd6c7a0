export { EditWikiScreen as default } from "../../../../wikis/edit-wiki-screen";
