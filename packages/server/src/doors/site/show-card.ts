import { WikiError } from "@aiwiki/protocol/errors";
import pLimit from "p-limit";
import { asVisitor } from "../../features/publishing/visitor";
import { readNode } from "../../features/tree/read-node";
import type { CardText } from "./card";
import { type Prepared, prepare, send } from "./replies";
import type { Visit } from "./visit";

const MOST_WAITING = 100;
// One at a time, so that a crawler leaves Node's other threads to passwords and uploads.
const inTurn = pLimit(1);

async function prepareCard(text: CardText): Promise<Prepared> {
  // Loaded late, since it reads six fonts.
  const { drawCard } = await import("./card-picture");
  if (inTurn.pendingCount >= MOST_WAITING) {
    throw new WikiError("unavailable", "Too many pictures are being drawn.", {
      retry_after_seconds: 5,
    });
  }
  return prepare("image/png", await inTurn(() => drawCard(text)));
}

export async function showCard(visit: Visit, nodeId: string): Promise<void> {
  const { db, cached, wiki, request, response } = visit;
  const { title, path } = await asVisitor(visit, (visitor) => readNode(db, visitor, nodeId));
  const parentTitle = path.slice(1).at(-1)?.title ?? "";
  const text = { wikiSlug: wiki.slug, wikiTitle: wiki.title, parentTitle, title };
  send(request, response, await cached(JSON.stringify(text), () => prepareCard(text)));
}
