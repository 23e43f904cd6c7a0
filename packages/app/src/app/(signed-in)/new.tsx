export { CreateWikiScreen as default } from "@/features/wikis/create-wiki-screen";
