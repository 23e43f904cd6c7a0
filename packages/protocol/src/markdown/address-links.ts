import { NODE_ADDRESS, nodeAtAddress } from "../addresses";
import { markdownParser } from "./parser";

/** The address in a markdown link that leads to a node, with its place in the source. */
export interface AddressLink {
  target: string;
  /** Whether the address is also the link's text. Its place then includes any angle brackets. */
  isBare: boolean;
  start: number;
  end: number;
}

const ADDRESSES = new RegExp(NODE_ADDRESS, "giu");

export function mayHoldAddresses(markdown: string): boolean {
  return /\/[0-9a-f]{8}-/i.test(markdown);
}

/** The node of everything that looks like an address, in code too. */
export function possibleAddressees(markdown: string): string[] {
  if (!mayHoldAddresses(markdown)) return [];
  return Array.from(markdown.matchAll(ADDRESSES), ([, id = ""]) => id.toLowerCase());
}

export function findAddressLinks(markdown: string): AddressLink[] {
  if (!mayHoldAddresses(markdown)) return [];
  // Inline tokens carry no offsets, so each candidate's number takes the place of its id.
  const candidates = new Map<string | null, Omit<AddressLink, "isBare">>();
  const numbered = markdown.replace(ADDRESSES, (address: string, id: string, start: number) => {
    const number = `00000000-0000-0000-0000-${String(candidates.size).padStart(12, "0")}`;
    candidates.set(number, { target: id.toLowerCase(), start, end: start + address.length });
    return address.replaceAll(id, number);
  });
  if (candidates.size === 0) return [];
  const links = new Map<number, AddressLink>();
  for (const token of markdownParser.parse(numbered, {}).flatMap((block) => block.children ?? [])) {
    if (token.type !== "link_open") continue;
    const link = candidates.get(nodeAtAddress(String(token.attrGet("href"))));
    if (!link) continue;
    const brackets = token.markup === "autolink" ? 1 : 0;
    const [start, end] = [link.start - brackets, link.end + brackets];
    links.set(start, { target: link.target, isBare: token.info === "auto", start, end });
  }
  return [...links.values()].sort((a, b) => a.start - b.start);
}
