import type { Response } from "express";
import { createBreather } from "../../support/breather";
import { STREAMED } from "./route";

const ITEMS_PER_PIECE = 1000;

function isLongList(value: unknown): value is unknown[] {
  return Array.isArray(value) && value.length > ITEMS_PER_PIECE;
}

/** Sends a reply with long lists in pieces, so that writing its JSON holds up no other request. */
export async function inPiecesIfLong<Reply extends object>(
  response: Response,
  reply: Reply,
): Promise<Reply | typeof STREAMED> {
  if (!Object.values(reply).some(isLongList)) return reply;
  const breathe = createBreather();
  response.type("json");
  for (const [index, [name, value]] of Object.entries(reply).entries()) {
    response.write(`${index === 0 ? "{" : ","}${JSON.stringify(name)}:`);
    if (!isLongList(value)) {
      response.write(JSON.stringify(value));
      continue;
    }
    for (let start = 0; start < value.length; start += ITEMS_PER_PIECE) {
      const items = JSON.stringify(value.slice(start, start + ITEMS_PER_PIECE)).slice(1, -1);
      response.write((start === 0 ? "[" : ",") + items);
      await breathe();
    }
    response.write("]");
  }
  response.end("}");
  return STREAMED;
}
