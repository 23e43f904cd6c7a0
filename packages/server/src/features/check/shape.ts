import { shortId } from "@aiwiki/protocol/addresses";
import { type Flaw, groupBy, type Survey, type SurveyedNode } from "./survey";

/** About what an agent can read in one call. */
const MOST_BYTES = 20_000;
const MOST_CHILDREN = 50;
const MOST_DAYS_UNTOUCHED = 90;

function flawOf(node: SurveyedNode, weight: number, amount?: number): Flaw {
  return { nodes: [node], amount, weight, key: shortId(node.id) };
}

export function oversized({ nodes }: Survey): Flaw[] {
  return nodes
    .filter(({ bytes }) => bytes > MOST_BYTES)
    .map((node) => flawOf(node, node.bytes, node.bytes));
}

/** With neither text nor children. A new wiki's root is no finding. */
export function empty({ nodes }: Survey): Flaw[] {
  const parentIds = new Set(nodes.map(({ parent_id }) => parent_id));
  return nodes
    .filter(({ id, parent_id, bytes }) => bytes === 0 && parent_id !== null && !parentIds.has(id))
    .map((node) => flawOf(node, -node.day));
}

export function overcrowded({ nodes }: Survey): Flaw[] {
  const families = groupBy(nodes, ({ parent_id }) => parent_id);
  const sizeOf = ({ id }: SurveyedNode): number => families.get(id)?.length ?? 0;
  return nodes
    .filter((node) => sizeOf(node) > MOST_CHILDREN)
    .map((node) => flawOf(node, sizeOf(node), sizeOf(node)));
}

/** Only text can go out of date, so a bare folder is left out. */
export function untouched({ nodes, today }: Survey): Flaw[] {
  return nodes
    .filter(({ bytes, day }) => bytes > 0 && today - day > MOST_DAYS_UNTOUCHED)
    .map((node) => flawOf(node, -node.day));
}
