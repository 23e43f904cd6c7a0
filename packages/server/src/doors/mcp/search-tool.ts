import { LIMITS } from "@aiwiki/protocol/limits";
import { nodeNameSchema } from "@aiwiki/protocol/nodes";
import { querySchema } from "@aiwiki/protocol/search";
import { untilSchema } from "@aiwiki/protocol/times";
import { wholeNumber } from "@aiwiki/protocol/whole-number";
import { z } from "zod";
import { searchTree } from "../../features/tree/search-tree";
import { cursor, since } from "./arguments";
import { LONGEST_SNIPPET, searchReply } from "./search-reply";
import { defineTool, type WikiTool } from "./tool";

/** A question is answered by its first few hits. A list is wanted whole. */
const DEFAULT_LIMIT = { query: 5, period: 20, tasks: LIMITS.searchResults };

export const searchTool: WikiTool = defineTool({
  name: "search",
  description:
    'Full-text search; each hit has a snippet that often answers. Takes keywords, a whole question, or a "phrase". With or without a query: since, until (ISO dates, inclusive) find what was written then; open_tasks lists unticked items. under_id keeps to one subtree. limit: at most 50.',
  effect: "reads",
  input: {
    query: querySchema.optional(),
    under_id: nodeNameSchema.optional(),
    since: since.optional(),
    until: untilSchema.optional(),
    open_tasks: z.boolean().optional(),
    limit: wholeNumber(1, LIMITS.searchResults).optional(),
    cursor,
  },
  async reply({ db, access, room }, { under_id, open_tasks, limit, ...rest }) {
    const usualLimit = rest.query === undefined ? DEFAULT_LIMIT.period : DEFAULT_LIMIT.query;
    const request = {
      ...rest,
      underId: under_id,
      openTasks: open_tasks,
      limit: limit ?? (open_tasks ? DEFAULT_LIMIT.tasks : usualLimit),
      snippetLength: LONGEST_SNIPPET,
    };
    return searchReply(await searchTree(db, access, request), room);
  },
});
