import { posix } from "node:path";
import {
  EXCLAMATION_MARK,
  writeFileAddress,
  writeFileLink,
} from "@aiwiki/protocol/markdown/file-links";
import { findAddressesJob, findLinksJob } from "../links/stored-links";
import type { PlacedNode } from "./file-tree";

/** A JSON string is a YAML one, but for the few characters that YAML does not allow as they are. */
function yamlString(text: string): string {
  return JSON.stringify(text).replace(
    /[\u007f-\u009f\u2028\u2029\ufeff\ufffe\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
}

/** A link to a node that is not in the export stays as it is. */
async function withFileLinks(
  body: string,
  from: PlacedNode,
  nodes: ReadonlyMap<string, PlacedNode>,
): Promise<string> {
  let written = "";
  let offset = 0;
  const links = [...(await findLinksJob(body)), ...(await findAddressesJob(body))];
  for (const link of links.sort((a, b) => a.start - b.start)) {
    const target = nodes.get(link.target);
    if (!target) continue;
    const source = body.slice(link.start, link.end);
    const path = posix.relative(posix.dirname(`/${from.path}`), `/${target.path}.md`);
    written += body.slice(offset, link.start).replace(/!$/, (mark, at: number, text: string) => {
      let backslashes = 0;
      while (text[at - backslashes - 1] === "\\") backslashes += 1;
      return backslashes % 2 === 0 ? EXCLAMATION_MARK : mark;
    });
    written +=
      "isBare" in link
        ? writeFileAddress(link, source, target.title, path)
        : writeFileLink(link, source, target.title, path);
    offset = link.end;
  }
  return written + body.slice(offset);
}

export async function fileContent(
  node: PlacedNode,
  body: string,
  nodes: ReadonlyMap<string, PlacedNode>,
): Promise<string> {
  const frontMatter = `---\nid: ${node.id}\ntitle: ${yamlString(node.title)}\norder: ${node.order}\n---\n`;
  return body === "" ? frontMatter : `${frontMatter}\n${await withFileLinks(body, node, nodes)}\n`;
}
