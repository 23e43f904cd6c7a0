import { isUuid } from "@aiwiki/protocol/addresses";
import { LIMITS } from "@aiwiki/protocol/limits";
import { frontMatterAsCode, splitFrontMatter } from "@aiwiki/protocol/markdown/front-matter";
import { markdownParser } from "@aiwiki/protocol/markdown/parser";
import { parseDocument } from "yaml";
import { z } from "zod";

export interface FrontMatter {
  title: string | null;
  order: number | null;
  aliases: string[];
  /** Whether `aiwiki export` wrote the file, and whether as the wiki's root. */
  exported: "root" | "node" | null;
  /** The fields that have no place in a node, as markdown that readers don't see. */
  rest: string;
  body: string;
}

const ONE_LINE_TITLE = /^title:[^\n]*\n(?![ \t])/m;
const EXPORTED_FIELD = /^(?:id|title|order):[^\n]*\n(?![ \t])/gm;

const text = z.string().trim().min(1).optional().catch(undefined);
const number = text.pipe(z.coerce.number<string | undefined>()).optional().catch(undefined);

const fieldsSchema = z
  .object({
    id: text,
    title: text,
    order: number,
    sidebar_position: number,
    nav_order: number,
    weight: number,
    aliases: z.union([z.array(z.string()), z.string().transform((alias) => [alias])]).catch([]),
  })
  .catch({ aliases: [] });

function readFields(yaml: string): z.infer<typeof fieldsSchema> {
  // Every value stays text, so that a title such as 1.10 or "no" is not changed.
  const document = parseDocument(yaml, { schema: "failsafe", logLevel: "silent" });
  try {
    return fieldsSchema.parse(document.errors.length === 0 ? document.toJS() : null);
  } catch {
    // An alias that leads nowhere, as in "title: *New*". The caller keeps the fields as they are.
    return { aliases: [] };
  }
}

function keep(yaml: string): string {
  if (yaml.trim() === "") return "";
  return yaml.includes("-->") ? `${frontMatterAsCode(yaml)}\n` : `<!--\n${yaml}-->\n\n`;
}

export function readFrontMatter(markdown: string): FrontMatter {
  const split = splitFrontMatter(markdown);
  if (!split) {
    return { title: null, order: null, aliases: [], exported: null, rest: "", body: markdown };
  }
  const { yaml, body } = split;
  const fields = readFields(yaml);
  const { id = "", title = null, aliases } = fields;
  const order =
    fields.order ?? fields.sidebar_position ?? fields.nav_order ?? fields.weight ?? null;
  if (isUuid(id) && title !== null && fields.order !== undefined) {
    return {
      title,
      order,
      aliases,
      exported: order === 0 ? "root" : "node",
      rest: keep(yaml.replace(EXPORTED_FIELD, "")),
      body: body.replace(/^\n/, "").replace(/\n$/, ""),
    };
  }
  const titleIsUsed = title !== null && title.length <= LIMITS.titleCharacters;
  const rest = keep(titleIsUsed ? yaml.replace(ONE_LINE_TITLE, "") : yaml);
  // Site generators put the title into HTML as it stands, so it may hold entities.
  const shown = title?.replace(/&#?\w+;/g, (entity) => markdownParser.utils.unescapeAll(entity));
  return { title: shown ?? null, order, aliases, exported: null, rest, body };
}
