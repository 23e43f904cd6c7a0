// Words keep the marks that spell them, and footnotes are text.
export { rebuildSearchIndex as up } from "../../search/search-index";
