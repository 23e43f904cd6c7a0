import { shortId } from "@aiwiki/protocol/addresses";
import type { Operation, Outcome } from "@aiwiki/protocol/operations";
import { nodeLine } from "./format";
import { fitting, sizeOf } from "./reply-size";

const DONE = {
  add: "added",
  rewrite: "rewritten",
  patch: "patched",
  append: "appended to",
  rename: "renamed",
  move: "moved",
  delete: "deleted",
  restore: "restored",
};
const MISSING_LINKS_SHOWN = 10;

/** What the caller may not have meant. */
function remarksOn({
  same_title_id,
  shortened_from_version,
  missing_links = [],
  credentials,
}: Outcome): string {
  const missing =
    missing_links.slice(0, MISSING_LINKS_SHOWN).join(", ") +
    (missing_links.length > MISSING_LINKS_SHOWN ? ", …" : "");
  return [
    credentials &&
      `Looks like a credential (${credentials.join(", ")}). History keeps it: tell the user to change it, and to use Erase text in the app`,
    same_title_id && `Same title as its sibling [${shortId(same_title_id)}]`,
    shortened_from_version && `Over half dropped; old text: v${shortened_from_version}`,
    missing && `Missing link targets: ${missing}`,
  ]
    .filter(Boolean)
    .join(". ");
}

function describeOutcome({ op }: Operation, outcome: Outcome): string {
  if (!outcome.changed) return `${nodeLine(outcome)} unchanged`;
  const below = outcome.descendants ? ` with ${outcome.descendants} below` : "";
  const remarks = remarksOn(outcome);
  return `${nodeLine(outcome)} ${DONE[op]}${below}${remarks && `. ${remarks}`}`;
}

/** The caller knows the titles; the ids and versions are what it can't do without. */
function briefReply(outcomes: readonly Outcome[], room: number): string {
  const ids = outcomes.map(({ id, version }) => `[${shortId(id)} v${version}]`);
  const opening = ["All applied. Each operation's node, in order:", ...ids].join("\n");
  const remarks = outcomes.flatMap((outcome, index) => {
    const text = outcome.changed ? remarksOn(outcome) : "unchanged";
    return text ? [`operations.${index}: ${text}`] : [];
  });
  const shown = fitting(remarks, room - sizeOf(opening));
  const hidden = remarks.length - shown.length;
  return [opening, ...shown, ...(hidden > 0 ? [`${hidden} more remarks don't fit.`] : [])].join(
    "\n",
  );
}

export function writeReply(
  operations: readonly Operation[],
  outcomes: readonly Outcome[],
  room: number,
): string {
  const reply = operations
    .flatMap((operation, index) =>
      outcomes[index] ? [describeOutcome(operation, outcomes[index])] : [],
    )
    .join("\n");
  return sizeOf(reply) <= room ? reply : briefReply(outcomes, room);
}
