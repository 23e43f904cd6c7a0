/** Code, a formula or a comment, each passed over; or else what Obsidian hides, to the end if unclosed. */
const HIDDEN =
  /(`{3,}|~{3,})[^]*?(?:\1|$)|(`{1,2})[^\n]{1,500}?\2|\$\$[^$]*\$\$|<!--[^]*?(?:-->|$)|\\%|%%([^]*?)(?:%%|$)/g;

/** Makes `%%text%%` a comment, so that what the writer hid stays hidden. */
export function convertVaultComments(markdown: string): string {
  return markdown.replace(HIDDEN, (found, _fence, _ticks, text: string | undefined, at: number) => {
    if (text === undefined) return found;
    const edges = markdown.charAt(at - 1) + markdown.charAt(at + found.length);
    // Only a comment on lines of its own can span paragraphs.
    const kept = /^\n*$/.test(edges) ? text : text.replaceAll("\n", " ");
    return `<!-- ${kept.replaceAll("-->", "--&gt;").replaceAll("|", "\\|")} -->`;
  });
}
