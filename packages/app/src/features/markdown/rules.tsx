import type { Cell, Image, ListItem } from "@aiwiki/protocol/presentation/model";
import type { ReactNode } from "react";
import { Box, Words } from "@/components/ui/bare";
import { Gradual } from "@/components/ui/gradual";
import { TextLink } from "@/components/ui/text-link";
import { Highlighted } from "./highlight";
import { Inline } from "./inline";
import { LinkView, NodeLinkView } from "./links";
import { ListItemView } from "./list-item";
import { Picture } from "./picture";
import { prose } from "./prose";
import type { Part, Place, Rules } from "./renderer";
import { Sideways } from "./sideways";
import { TableCell, TableRow, TableView } from "./table";

const ROWS_PER_STEP = 20;

function isInTableHead(ancestors: readonly Part[]): boolean {
  return ancestors.some(
    (part, index) => part.kind === "table" && part.head === ancestors[index - 1],
  );
}

function item({ task }: ListItem, { index, children, ancestors }: Place): ReactNode {
  const [list] = ancestors();
  const start = list?.kind === "list" ? list.start : null;
  return (
    <ListItemView key={index} task={task} number={start === null ? null : start + index}>
      {children}
    </ListItemView>
  );
}

function cell({ align, spans }: Cell, { index, children, ancestors }: Place): ReactNode {
  const head = isInTableHead(ancestors());
  return (
    <TableCell key={index} column={index} head={head}>
      <Inline spans={spans} style={prose.cell(head, align ?? "auto")}>
        {children}
      </Inline>
    </TableCell>
  );
}

/** Each weight and slant is a font of its own, so one can't be inherited under the other. */
function emphasis(part: Part, { index, children, ancestors }: Place): ReactNode {
  const parts = [part, ...ancestors()];
  const kinds = parts.map(({ kind }) => kind);
  const strong = kinds.includes("strong") || kinds.includes("heading") || isInTableHead(parts);
  const slanted = strong ? prose.strongItalic : prose.italic;
  return (
    <Words key={index} style={kinds.includes("italic") ? slanted : prose.strong}>
      {children}
    </Words>
  );
}

function image(part: Image, { index, ancestors }: Place): ReactNode {
  const kinds = ancestors().map(({ kind }) => kind);
  const [holder] = kinds;
  if (holder === "paragraph" || holder === "heading" || holder === "cell") {
    return <Picture key={index} image={part} />;
  }
  // Inside a link or emphasis there is room for text only.
  const text = part.alt || part.url;
  if (kinds.includes("link") || part.loading.when !== "on-request") return text;
  return (
    <TextLink key={index} href={part.url}>
      {text}
    </TextLink>
  );
}

/** How each part of the presentation model is drawn. */
export const rules: Rules = {
  paragraph: ({ spans }, { index, children }) => (
    <Inline key={index} spans={spans} style={prose.text}>
      {children}
    </Inline>
  ),
  heading: ({ level, spans }, { index, children }) => (
    <Inline
      key={index}
      spans={spans}
      role="heading"
      aria-level={level}
      style={prose.heading(level)}
    >
      {children}
    </Inline>
  ),
  quote: (_, { index, children }) => (
    <Box key={index} style={prose.quote}>
      <Gradual step={ROWS_PER_STEP}>{children}</Gradual>
    </Box>
  ),
  rule: (_, { index }) => <Box key={index} role="separator" style={prose.rule} />,
  "code-block": ({ text }, { index }) => (
    <Box key={index} style={prose.codeBlock}>
      <Sideways>
        <Words selectable style={prose.code}>
          <Highlighted text={text} />
        </Words>
      </Sideways>
    </Box>
  ),

  list: (_, { index, children }) => (
    <Box key={index} role="list" style={prose.stack}>
      <Gradual step={ROWS_PER_STEP}>{children}</Gradual>
    </Box>
  ),
  item,

  table: (table, { index, children }) => (
    <TableView key={index} table={table}>
      <Gradual step={ROWS_PER_STEP}>{children}</Gradual>
    </TableView>
  ),
  row: (_, { index, children }) => (
    <TableRow key={index} head={index === 0}>
      {children}
    </TableRow>
  ),
  cell,

  text: ({ text }, { index }) => <Highlighted key={index} text={text} />,
  break: () => "\n",
  strong: emphasis,
  italic: emphasis,
  struck: (_, { index, children }) => (
    <Words key={index} style={prose.struck}>
      {children}
    </Words>
  ),
  code: ({ text }, { index }) => (
    <Words key={index} style={prose.inlineCode}>
      <Highlighted text={text} />
    </Words>
  ),
  link: ({ destination }, { index, children }) => (
    <LinkView key={index} destination={destination}>
      {children}
    </LinkView>
  ),
  "node-link": (link, { index }) => <NodeLinkView key={index} link={link} />,
  image,
};
