export { EditWikiScreen as default } from "@/features/wikis/edit-wiki-screen";
