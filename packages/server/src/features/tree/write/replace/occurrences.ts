import { NODE_LINK_PATTERN } from "@aiwiki/protocol/markdown/node-link-rules";
import { exactMatches, type Stretch } from "../stretches";

/** What must stay of a link, unless all of `whole` is replaced. */
interface Target {
  guarded: Stretch;
  whole: Stretch;
}

const URL_END = String.raw`\s<>\]|\u3000-\u303f\uff00-\uff65`;

const LINK_FORMS = {
  nodeLink: NODE_LINK_PATTERN.source,
  inline: String.raw`(?<=\]\( ?)(?:<[^<>\n]*>|(?:[^\s()]|\([^\s()]*\))+)`,
  definition: String.raw`(?<=^[ >*+-]{0,12}\[[^^\]\n][^\]\n]{0,200}\]: {0,8})(?=\S*[/.#:]\w)\S+`,
  autolink: String.raw`(?<=<)[a-z][a-z\d+.-]{1,31}:[^\s<>]+(?=>)`,
  attribute: String.raw`(?<=\b(?:href|src)=["'])[^"'\s<>]+`,
  embed: String.raw`(?<=!\[\[)[^[\]|\n]+`,
  bareUrl: String.raw`(?:https?://|mailto:|\bwww\.)[^${URL_END}]*[^${URL_END}.,;:!?)"'*_\x60]`,
  mailAddress: String.raw`(?<![\w.+-])[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+`,
};
const LINKS = new RegExp(Object.values(LINK_FORMS).join("|"), "gm");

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
