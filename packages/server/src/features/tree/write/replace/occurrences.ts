import { NODE_LINK_PATTERN } from "@aiwiki/protocol/markdown/node-link-rules";
import { exactMatches, type Stretch } from "../loose-match";

/** What must stay of a link, unless all of `whole` is replaced. */
interface Target {
  guarded: Stretch;
  whole: Stretch;
}

const LINKS = new RegExp(
  [
    NODE_LINK_PATTERN.source,
    String.raw`(?<=\]\()(?:<[^<>\n]*>|(?:[^\s()]|\([^\s()]*\))+)`,
    String.raw`(?<=^ {0,3}\[[^^\]\n][^\]\n]{0,200}\]: {0,8})(?=\S*[/.#:]\w)\S+`,
    String.raw`(?:https?://|mailto:|www\.)[^\s<>\]]*[^\s<>\].,;:!?)"'*_\x60]`,
    String.raw`(?<![\w.+-])[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+`,
  ].join("|"),
  "gm",
);

function targetsIn(text: string): Target[] {
  return Array.from(text.matchAll(LINKS), ({ 0: link, 1: nodeId, 2: label = "", index }) => ({
    guarded: [index, index + link.length - (nodeId ? label.length + 2 : 0)],
    whole: [index, index + link.length],
  }));
}

/** Where `find` may be replaced, and how many more times it stands inside the target of a link. */
export function occurrencesIn(text: string, find: string): { free: Stretch[]; inTargets: number } {
  const all = exactMatches(text, find, true);
  const targets = all.length > 0 ? targetsIn(text) : [];
  let first = 0;
  const free = all.filter(([start, end]) => {
    while ((targets[first]?.guarded[1] ?? end) <= start) first += 1;
    for (let at = first, link = targets[at]; link && link.guarded[0] < end; link = targets[++at])
      if (start > link.whole[0] || end < link.whole[1]) return false;
    return true;
  });
  return { free, inTargets: all.length - free.length };
}
