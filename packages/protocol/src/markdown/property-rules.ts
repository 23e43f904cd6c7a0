import type { MarkdownIt, StateBlock } from "markdown-it";
import { startsInComment } from "./block-lines";
import { withoutComments } from "./comments";
import { splitFrontMatter } from "./front-matter";
import { holderOf } from "./tokens";

const FIELD = /^(?![\s-]|\[\[)([^:]{1,200}):(?!\/\/)/;
const LIST_ITEM = /^- +/;
/** Not `[[a link]]` or `[a link](…)`. */
const INLINE_LIST = /^\[(?!\[[^[])(.*)\]$/;
const LISTED_VALUE = /"[^"]*"|'[^']*'|[^,\s](?:\[\[[^[\]]*\]\]|[^,])*/g;

function unquote(value: string): string {
  if (/^".*"$/.test(value)) return value.slice(1, -1);
  return /^'.*'$/.test(value) ? value.slice(1, -1).replaceAll("''", "'") : value;
}

function valueText(value: string): string {
  if (/^[|>][+-]?$/.test(value)) return "";
  const listed = INLINE_LIST.exec(value)?.[1];
  if (listed === undefined) return unquote(value);
  return (listed.match(LISTED_VALUE) ?? []).map((item) => unquote(item.trim())).join(", ");
}

/** Read by line, since a YAML parser refuses much that people type, and takes `[[links]]` for lists. */
function readFields(yaml: string): { name: string; text: string }[] {
  const fields: { name: string; text: string }[] = [];
  for (const line of withoutComments(yaml).split("\n")) {
    if (line.startsWith("#") || line.trim() === "") continue;
    const [label = "", name] = FIELD.exec(line) ?? [];
    let field = fields.at(-1);
    if (name !== undefined || !field) {
      field = { name: unquote(name?.trim() ?? ""), text: "" };
      fields.push(field);
    }
    const value = line.slice(label.length).trim();
    const separator = LIST_ITEM.test(value) ? ", " : "\n";
    field.text += (field.text && separator) + valueText(value.replace(LIST_ITEM, ""));
  }
  return fields;
}

function properties(state: StateBlock, startLine: number): boolean {
  const split = startLine === 0 && state.src[0] === "-" && splitFrontMatter(state.src);
  if (!split || !split.hasFields) return false;
  const end = split.yaml.split("\n").length + 1;
  if (startsInComment(state, end)) return false;
  state.push("properties_open", "", 1).map = [0, end];
  for (const { name, text } of readFields(split.yaml)) {
    for (const token of holderOf(state, "property", text, { info: name, level: 1 })) {
      state.tokens.push(token);
    }
  }
  const isAll = withoutComments(split.body).trim() === "";
  state.tokens[0]?.attrSet("fold", isAll ? "+" : "-");
  state.push("properties_close", "", -1);
  state.line = end;
  return true;
}

/** Reads the front matter that opens a body as `properties`. A `property` has its name in `info`. */
export function propertyRules(parser: MarkdownIt): void {
  parser.block.ruler.before("table", "properties", properties);
}
