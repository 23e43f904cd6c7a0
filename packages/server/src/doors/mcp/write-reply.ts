import { shortId } from "@aiwiki/protocol/addresses";
import type { UndrawnDiagram } from "@aiwiki/protocol/drawings/model";
import type { Operation, Outcome, ReplaceCounts } from "@aiwiki/protocol/operations";
import { mention, nodeLine, shortTitle } from "./format";
import { fitting, sizeOf } from "./reply-size";

const DONE = {
  add: "added",
  rewrite: "rewritten",
  patch: "patched",
  append: "appended to",
  rename: "renamed",
  move: "moved",
  delete: "deleted",
  replace: "replaced",
  merge: "took it in, links and all",
  split: "split",
  restore: "restored",
};
const ITEMS_SHOWN = 10;
const SECTIONS_SHOWN = 30;

function listed(items: readonly string[], most = ITEMS_SHOWN): string {
  return items.slice(0, most).join(", ") + (items.length > most ? ", …" : "");
}

export function countsText({ matches, nodes, in_link_targets }: ReplaceCounts): string {
  const left = in_link_targets > 0 ? `; ${in_link_targets} more in link targets left alone` : "";
  return `${matches} ${matches === 1 ? "match" : "matches"} in ${nodes} ${nodes === 1 ? "node" : "nodes"}${left}`;
}

function undrawnText({ node_id, number, reason, line }: UndrawnDiagram): string {
  const why = {
    unsupported: "only flowchart, sequence, state, class and ER are drawn",
    not_understood: `syntax error on its line ${line}`,
    too_large: "too large; split it",
  };
  return `diagram ${number} of [${shortId(node_id)}] (${why[reason]})`;
}

/** What the caller may not have meant. */
function remarksOn({
  same_title_id,
  shortened_from_version,
  missing_links = [],
  missing_files,
  named_links = [],
  broken_links,
  sections,
  credentials,
  undrawn_diagrams,
}: Outcome): string {
  const missing = listed(missing_links);
  const [linked, unknown, ambiguous] = ["one", "none", "several"].map((kind) =>
    listed(
      named_links
        .filter(({ matches }) => matches === kind)
        .map(({ name }) => `[[${shortTitle(name)}]]`),
    ),
  );
  return [
    credentials &&
      `Looks like a credential (${credentials.join(", ")}). History keeps it: tell the user to change it, and to use Erase text in the app`,
    same_title_id && `Same title as its sibling [${shortId(same_title_id)}]`,
    shortened_from_version && `Over half dropped; old text: v${shortened_from_version}`,
    missing && `Missing link targets: ${missing}`,
    missing_files &&
      `Missing files: ${listed(missing_files)}; attach_file gives the markdown for one`,
    linked && `Saved as node links: ${linked}`,
    unknown && `Left as text, naming no node: ${unknown}`,
    ambiguous && `Left as text, naming several nodes: ${ambiguous}`,
    broken_links &&
      `Links broken: ${broken_links}; check_wiki lists them. To remove a duplicate and keep its links, use merge_node`,
    undrawn_diagrams && `Shown as code: ${listed(undrawn_diagrams.map(undrawnText))}`,
    sections && `New children: ${listed(sections.map(mention), SECTIONS_SHOWN)}`,
  ]
    .filter(Boolean)
    .join(". ");
}

function describeOutcome({ op }: Operation, outcome: Outcome): string {
  const remarks = remarksOn(outcome);
  if (outcome.replaced)
    return [`Replaced ${countsText(outcome.replaced)}`, remarks].filter(Boolean).join(". ");
  if (!outcome.changed) return `${nodeLine(outcome)} unchanged`;
  const below = outcome.descendants ? ` with ${outcome.descendants} below` : "";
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
