export { WikiLayout as default } from "@/shell/wiki-layout";
