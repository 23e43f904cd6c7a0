import { isUuid, UUID } from "@aiwiki/protocol/addresses";
import { ERASED } from "@aiwiki/protocol/erasing";
import { FILE_ID } from "@aiwiki/protocol/files";
import { NODE_LINK_PATTERN } from "@aiwiki/protocol/markdown/node-link-rules";

/** Must not be cut between `start` and `end`, unless all from `from` to `to` goes. */
interface Guard {
  start: number;
  end: number;
  from: number;
  to: number;
}

const ADDRESS = new RegExp(`/n/${UUID}|attachment:${FILE_ID}\\b`, "gi");

function guardsIn(text: string): Guard[] {
  const guards: Guard[] = [];
  for (const { 0: link, 1: target = "", 2: label = "", index: from } of text.matchAll(
    NODE_LINK_PATTERN,
  )) {
    if (!isUuid(target)) continue;
    const to = from + link.length;
    guards.push(
      { start: from, end: to - 2 - label.length, from, to },
      { start: to - 2, end: to, from, to },
    );
  }
  for (const { 0: address, index: from } of text.matchAll(ADDRESS)) {
    guards.push({ start: from, end: from + address.length, from, to: from + address.length });
  }
  return guards.sort((a, b) => a.start - b.start);
}

/** The text without the secret. A link to a node or file goes whole or keeps its id, and a marker is left alone. */
export function eraseIn(text: string, secret: string): string {
  let at = text.indexOf(secret);
  if (at === -1) return text;
  const guards = guardsIn(text);
  const inMarker = ERASED.indexOf(secret);
  let [erased, done, first] = ["", 0, 0];

  function isGuarded(start: number, end: number): boolean {
    if (inMarker !== -1 && start >= inMarker && text.startsWith(ERASED, start - inMarker))
      return true;
    while ((guards[first]?.end ?? end) <= start) first += 1;
    for (
      let index = first, guard = guards[index];
      guard && guard.start < end;
      guard = guards[++index]
    ) {
      if (guard.end > start && (start > guard.from || end < guard.to)) return true;
    }
    return false;
  }

  while (at !== -1) {
    if (!isGuarded(at, at + secret.length)) {
      erased += text.slice(done, at) + ERASED;
      done = at + secret.length;
    }
    at = text.indexOf(secret, Math.max(at + 1, done));
  }
  return erased + text.slice(done);
}
