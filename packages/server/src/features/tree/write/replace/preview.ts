import type { Edit, ReplacePreview } from "@aiwiki/protocol/operations";
import { firstCharacters } from "@aiwiki/protocol/text";
import type { Database } from "../../../../database/connect";
import { type Access, permittedWikiId } from "../../../access/permissions";
import { readByName } from "../../names";
import { resolveNodeId } from "../../read-node";
import { requireUnlocked } from "../lock-guard";
import type { Step } from "../step";
import { type Replacement, replacementsUnder } from "./replacements";

const SAMPLES = 5;
const CONTEXT_CHARACTERS = 40;

/** The first changed line as it would read, cut to the words around the change. */
function sampleOf({ after, firstAt }: Replacement): string {
  if (firstAt === undefined) return after.title;
  const lineBefore = after.body_md.slice(0, firstAt).split("\n").at(-1) ?? "";
  const [lineAfter = ""] = after.body_md.slice(firstAt).split("\n", 1);
  return (
    Array.from(lineBefore).slice(-CONTEXT_CHARACTERS).join("") +
    firstCharacters(lineAfter, CONTEXT_CHARACTERS * 2)
  );
}

/** What a `replace` would do now. A limit or a locked node refuses it too. */
export async function previewReplace(
  db: Database,
  access: Access,
  request: Edit & { under_id?: string | undefined },
): Promise<ReplacePreview> {
  const wiki = { db, wikiId: permittedWikiId(access, "write"), rootId: access.wiki.root_node_id };
  const topId = await readByName(db, access, request, ({ under_id }) =>
    resolveNodeId(db, access, under_id ?? wiki.rootId),
  );
  const preview: ReplacePreview = { nodes: 0, matches: 0, in_link_targets: 0, samples: [] };
  const steps: Step[] = [];
  for await (const replacement of replacementsUnder(wiki, topId, request, preview)) {
    const { id, before } = replacement;
    steps.push({ id, op: "rewrite" });
    if (steps.length <= SAMPLES)
      preview.samples.push({ id, title: before.title, line: sampleOf(replacement) });
  }
  if (access.actor.kind === "agent") await requireUnlocked(wiki, steps);
  return preview;
}
