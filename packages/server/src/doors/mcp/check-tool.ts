import { LIMITS } from "@aiwiki/protocol/limits";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { checkWiki } from "../../features/check/check-wiki";
import { checkReply } from "./check-reply";
import { defineTool, type WikiTool } from "./tool";

const { under_id, cursor } = endpoints.checkWiki.input.shape;

export const checkTool: WikiTool = defineTool({
  name: "check_wiki",
  description:
    "Finds broken links, missing files, duplicates, and oversized, empty, overcrowded or stale nodes: counts, the worst few, and the tool that mends each.",
  effect: "reads",
  input: { under_id, cursor },
  reply: async ({ db, access }, input) =>
    checkReply(
      await checkWiki(db, access, { ...input, limit: LIMITS.findings }),
      input.cursor !== undefined,
    ),
});
