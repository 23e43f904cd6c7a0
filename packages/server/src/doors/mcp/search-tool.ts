import { LIMITS } from "@aiwiki/protocol/limits";
import { nodeIdSchema } from "@aiwiki/protocol/nodes";
import { querySchema } from "@aiwiki/protocol/search";
import { wholeNumber } from "@aiwiki/protocol/whole-number";
import { searchWiki } from "../../features/search/search";
import { resolveNodeId } from "../../features/tree/read-node";
import { LONGEST_SNIPPET, SEARCH_DESCRIPTION, searchReply } from "./search-reply";
import { defineTool, type WikiTool } from "./tool";

export const searchTool: WikiTool = defineTool({
  name: "search",
  description: SEARCH_DESCRIPTION,
  effect: "reads",
  input: {
    query: querySchema,
    under_id: nodeIdSchema.optional(),
    limit: wholeNumber(1, LIMITS.searchResults).default(5),
  },
  async reply({ db, access, room }, { query, under_id, limit }) {
    const underId = under_id && (await resolveNodeId(db, access, under_id));
    return searchReply(
      await searchWiki(db, access, { query, underId, limit, snippetLength: LONGEST_SNIPPET }),
      room,
    );
  },
});
