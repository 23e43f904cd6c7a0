export { WikiListScreen as default } from "@/features/wikis/wiki-list-screen";
