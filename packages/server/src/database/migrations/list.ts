import type { Migration } from "kysely";
import * as core from "./0001-core";
import * as search from "./0002-search";
import * as oauth from "./0003-oauth";
import * as reindex from "./0004-reindex";
import * as access from "./0005-access";
import * as runKeys from "./0006-run-keys";
import * as wikiKeys from "./0007-wiki-keys";
import * as review from "./0008-review";
import * as merges from "./0009-merges";
import * as searchLookups from "./0010-search-lookups";
import * as files from "./0011-files";
import * as exportTickets from "./0012-export-tickets";

/** In the order in which they run. A released migration is never edited. */
export const MIGRATIONS: Record<string, Migration> = {
  "0001-core": core,
  "0002-search": search,
  "0003-oauth": oauth,
  "0004-reindex": reindex,
  "0005-access": access,
  "0006-run-keys": runKeys,
  "0007-wiki-keys": wikiKeys,
  "0008-review": review,
  "0009-merges": merges,
  "0010-search-lookups": searchLookups,
  "0011-files": files,
  "0012-export-tickets": exportTickets,
};
