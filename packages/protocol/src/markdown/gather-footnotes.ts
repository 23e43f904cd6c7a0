import type { StateCore, Token } from "markdown-it";
import { newToken } from "./tokens";

interface Note {
  open: Token;
  tokens: Token[];
  marks: Token[];
  /** The place of its first mark among all of them. */
  order: number;
}

/** A mark means the next note of its label, or else the last: each append may bring its own `[^1]`. */
function takeNotes(tokens: readonly Token[]): { text: Token[]; notes: Note[] } {
  const text: Token[] = [];
  const notes: Note[] = [];
  const within: Note[] = [];
  const waiting = new Map<string, Pick<Note, "marks" | "order">>();
  let marksSeen = 0;

  function settle(note: Note): void {
    const label = note.open.info.toLowerCase();
    const { marks = [], order = Infinity } = waiting.get(label) ?? {};
    waiting.delete(label);
    note.marks = note.marks.concat(marks);
    note.order = Math.min(note.order, order);
  }

  for (const token of tokens) {
    if (token.type === "footnote_open") {
      const note = { open: token, tokens: [], marks: [], order: Number.MAX_SAFE_INTEGER };
      notes.push(note);
      within.push(note);
      settle(note);
    }
    (within.at(-1)?.tokens ?? text).push(token);
    if (token.type === "footnote_close") within.pop();
    for (const child of token.children ?? []) {
      if (child.type !== "footnote_mark") continue;
      const cited = waiting.get(child.info.toLowerCase()) ?? { marks: [], order: marksSeen++ };
      cited.marks.push(child);
      waiting.set(child.info.toLowerCase(), cited);
    }
  }
  for (const note of [...notes].reverse()) settle(note);
  return { text, notes };
}

/** Moves the footnotes into one `footnotes` at the end, and gives each and its marks a `number`. */
export function gatherFootnotes(state: StateCore): void {
  const { text, notes } = takeNotes(state.tokens);
  if (notes.length === 0) return;
  // The writer's own numbers go on counting through the sections of a split document.
  const written = new Set(notes.map(({ open }) => open.info));
  const keepsNumbers =
    written.size === notes.length && [...written].every((label) => /^[1-9]\d{0,3}$/.test(label));
  notes.sort((a, b) =>
    keepsNumbers ? Number(a.open.info) - Number(b.open.info) : a.order - b.order,
  );
  notes.forEach(({ open, marks }, index) => {
    const number = keepsNumbers ? Number(open.info) : index + 1;
    for (const token of [open, ...marks]) token.attrSet("number", number);
    open.attrSet("marks", marks.length);
  });
  state.tokens = [
    ...text,
    newToken(state, "footnotes_open", { nesting: 1 }),
    ...notes.flatMap((note) => note.tokens),
    newToken(state, "footnotes_close", { nesting: -1 }),
  ];
}
