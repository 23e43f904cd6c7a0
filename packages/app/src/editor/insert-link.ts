export interface Selection {
  start: number;
  end: number;
}

const LABEL = /^[^\n[\]]{1,500}$/;

/** The selected words, if they can be a link's label. */
export function selectedLabel(body: string, { start, end }: Selection): string {
  const words = body.slice(start, end).trim();
  return LABEL.test(words) ? words : "";
}

/** Links the selected words, or puts a link at the end of the selection. No text is lost. */
export function insertLink(
  body: string,
  selection: Selection,
  nodeId: string,
): { body: string; caret: number } {
  const label = selectedLabel(body, selection);
  const start = label ? body.indexOf(label, selection.start) : selection.end;
  const head = `${body.slice(0, start)}[[node:${nodeId}${label && `|${label}`}]]`;
  return { body: head + body.slice(start + label.length), caret: head.length };
}
