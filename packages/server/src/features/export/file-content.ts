import { posix } from "node:path";
import {
  EXCLAMATION_MARK,
  writeAttachmentLink,
  writeAttachmentPath,
  writeFileAddress,
  writeFileLink,
} from "@aiwiki/protocol/markdown/file-links";
import { findAttachmentsJob } from "../links/file-uses";
import { findAddressesJob, findLinksJob } from "../links/stored-links";
import type { Layout, PlacedNode } from "./layout";

/** A JSON string is a YAML one, but for the few characters that YAML does not allow as they are. */
function yamlString(text: string): string {
  return JSON.stringify(text).replace(
    /[\u007f-\u009f\u2028\u2029\ufeff\ufffe\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
}

/** What takes the place of a stretch of a body. */
interface Replacement {
  start: number;
  end: number;
  text: string;
}

/** A link to a node or file that is not in the export stays as it is. */
async function relativeLinks(
  body: string,
  from: PlacedNode,
  { nodesById, filesById }: Layout,
): Promise<Replacement[]> {
  const relative = (path: string): string =>
    posix.relative(posix.dirname(`/${from.path}`), `/${path}`);
  const replacements: Replacement[] = [];
  for (const link of [...(await findLinksJob(body)), ...(await findAddressesJob(body))]) {
    const target = nodesById.get(link.target);
    if (!target) continue;
    const { start, end } = link;
    const [source, path] = [body.slice(start, end), relative(`${target.path}.md`)];
    const text =
      "isBare" in link
        ? writeFileAddress(link, source, target.title, path)
        : writeFileLink(link, source, target.title, path);
    replacements.push({ start, end, text });
  }
  for (const { id, start, end } of filesById.size > 0 ? await findAttachmentsJob(body) : []) {
    const file = filesById.get(id);
    if (!file) continue;
    const path = relative(file.path);
    const isAutolink = /(?<!\][(:][\s>]*)<$/.test(body.slice(Math.max(0, start - 200), start));
    replacements.push(
      isAutolink
        ? { start: start - 1, end: end + 1, text: writeAttachmentLink(file.name, path) }
        : { start, end, text: writeAttachmentPath(path) },
    );
  }
  return replacements.sort((a, b) => a.start - b.start);
}

function withReplacements(body: string, replacements: readonly Replacement[]): string {
  let written = "";
  let offset = 0;
  for (const { start, end, text } of replacements) {
    written += body.slice(offset, start).replace(/!$/, (mark, at: number, before: string) => {
      let backslashes = 0;
      while (before[at - backslashes - 1] === "\\") backslashes += 1;
      return backslashes % 2 === 0 ? EXCLAMATION_MARK : mark;
    });
    written += text;
    offset = end;
  }
  return written + body.slice(offset);
}

export async function fileContent(node: PlacedNode, body: string, layout: Layout): Promise<string> {
  const frontMatter = `---\nid: ${node.id}\ntitle: ${yamlString(node.title)}\norder: ${node.order}\n---\n`;
  if (body === "") return frontMatter;
  return `${frontMatter}\n${withReplacements(body, await relativeLinks(body, node, layout))}\n`;
}
