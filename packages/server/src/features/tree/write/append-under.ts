import { WikiError } from "@aiwiki/protocol/errors";
import { type BodyHeading, headingsOf } from "@aiwiki/protocol/markdown/sections";
import { firstCharacters, foldText } from "@aiwiki/protocol/text";
import { appendText, closesComment, withFenceClosed } from "./append-text";

const HEADINGS_SHOWN = 30;
/** One before a heading parts the sections, and stays between them. */
const RULE = /^(?:-{3,}|\*{3,}|_{3,}) *$/;

function refuse(message: string): WikiError {
  return new WikiError("invalid_input", message, { field: "heading" });
}

/** The heading as a reader sees it, or as it is written. Its `#` marks, if given, tell namesakes apart. */
function headingNamed(headings: readonly BodyHeading[], given: string): BodyHeading {
  const [marked] = headingsOf(given);
  const [unmarked] = headingsOf(`# ${given}`);
  const names = [given, (marked ?? unmarked)?.title ?? given];
  const alike = headings.filter(({ title }) => names.map(foldText).includes(foldText(title)));
  const exact = alike.filter(
    ({ title, level }) => names.includes(title) && level === (marked?.level ?? level),
  );
  const [heading, other] = exact.length > 0 ? exact : alike;
  if (other) throw refuse(`The body has several headings "${given}". Use patch_node to say where.`);
  if (heading) return heading;
  const listed = headings
    .slice(0, HEADINGS_SHOWN)
    .map(({ title }) => `"${firstCharacters(title, 80)}"`);
  throw refuse(
    `The body has no heading "${given}". It has ${listed.join(", ") || "none"}. For a new section, append its heading with the text; for a child node, append to that node.`,
  );
}

/**
 * Appends to a section's own text, so that nothing lands under one of its subheadings. A text that
 * starts with a heading goes after those.
 */
export function appendUnder(body: string, given: string, text: string): string {
  const headings = headingsOf(body);
  const { line, level } = headingNamed(headings, given);
  if (text.trim() === "") return body;
  const isSection = headingsOf(text.trimStart())[0]?.line === 0;
  const next = headings.find((other) => other.line > line && (!isSection || other.level <= level));
  if (!next) return appendText(body, text);
  const lines = body.split("\n");
  const end =
    lines
      .slice(0, next.line)
      .findLastIndex(
        (each, at) => each.trim() !== "" && !(RULE.test(each) && lines[at - 1]?.trim() === ""),
      ) + 1;
  const extended = withFenceClosed(appendText(lines.slice(0, end).join("\n"), text.trimEnd()));
  if (closesComment(text, lines.slice(end).join("\n")))
    throw refuse(
      "The text leaves a comment open, which would hide what follows. Close it with -->.",
    );
  return [extended, ...(end === next.line ? [""] : []), ...lines.slice(end)].join("\n");
}
