import type { Tables } from "../../../database/tables";
import { rebuildText } from "./difference";
import type { NodeText } from "./read-texts";

export type StoredVersion = Pick<
  Tables["node_versions"],
  "snapshot_title" | "snapshot_body" | "body_difference"
>;

/** A version's text from that of the next, for walking a history back row by row. */
export function textBefore(
  { snapshot_title, snapshot_body, body_difference }: StoredVersion,
  next: NodeText,
): NodeText {
  const chain = body_difference === null ? [] : [JSON.parse(body_difference)];
  return { title: snapshot_title, body_md: snapshot_body ?? rebuildText(chain, next.body_md) };
}
