import type { Cell, Link, ListItem } from "@aiwiki/protocol/presentation/model";
import type { Part } from "@aiwiki/protocol/presentation/parts";
import { spansText, type TextOptions } from "@aiwiki/protocol/presentation/text";
import type { ReactNode } from "react";
import { Box, Words } from "@/components/ui/bare";
import { Gradual } from "@/components/ui/gradual";
import { FileLink } from "@/features/attachments/file-link";
import { LandmarkView } from "./arrival";
import { CalloutView } from "./callout";
import { CodeBlockView } from "./drawings/code-block";
import { DiagramView } from "./drawings/diagram";
import { FormulaView } from "./drawings/formula";
import { FramedFold } from "./fold";
import { FootnoteMarkView, FootnoteView } from "./footnotes";
import { Highlighted } from "./highlight";
import { Inline } from "./inline";
import { LinkView, NodeLinkView } from "./links";
import { ListItemView } from "./list-item";
import { LinkedPicture, Picture } from "./picture";
import { imageOf } from "./picture-flow";
import { PropertiesView, PropertyView } from "./properties";
import { prose } from "./prose";
import type { Place, Rules } from "./renderer";
import { Shifted } from "./shifted";
import { TableCell, TableRow, TableView } from "./table";
import { TitleView } from "./title";

const ROWS_PER_STEP = 20;
const LINK_TEXT: TextOptions = { titleOf: () => "", images: false };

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

function link(part: Link, { index, children }: Place): ReactNode {
  const { destination, spans } = part;
  const image = imageOf(part);
  if (image) return <LinkedPicture key={index} image={image} to={destination} />;
  return destination.kind === "file" ? (
    <FileLink key={index} id={destination.id} text={spansText(spans, LINK_TEXT)}>
      {children}
    </FileLink>
  ) : (
    <LinkView key={index} destination={destination}>
      {children}
    </LinkView>
  );
}

function styled(
  { kind }: { kind: "struck" | "underlined" | "marked" | "key" },
  { index, children }: Place,
): ReactNode {
  return (
    <Words key={index} style={prose[kind]}>
      {children}
    </Words>
  );
}

function shifted({ kind }: { kind: "subscript" | "superscript" }, place: Place): ReactNode {
  return (
    <Shifted key={place.index} to={kind}>
      {place.children}
    </Shifted>
  );
}

function formula(part: Extract<Part, { tex: string }>, { index }: Place): ReactNode {
  return <FormulaView key={index} part={part} />;
}

/** How each part of the presentation model is drawn. */
export const rules: Rules = {
  paragraph: ({ spans }, { index, children, ancestors }) => (
    <Inline
      key={index}
      spans={spans}
      style={ancestors().at(-1)?.kind === "footnotes" ? prose.footnote : prose.text}
    >
      {children}
    </Inline>
  ),
  heading: (part, { index, children }) => (
    <LandmarkView key={index} part={part}>
      <Inline
        spans={part.spans}
        role="heading"
        aria-level={part.level}
        style={prose.heading(part.level)}
      >
        {children}
      </Inline>
    </LandmarkView>
  ),
  quote: (_, { index, children }) => (
    <Box key={index} style={prose.quote}>
      <Gradual step={ROWS_PER_STEP}>{children}</Gradual>
    </Box>
  ),
  rule: (_, { index }) => <Box key={index} role="separator" style={prose.rule} />,
  "code-block": (part, { index }) => <CodeBlockView key={index} part={part} />,
  diagram: (part, { index }) => <DiagramView key={index} part={part} />,
  "formula-block": formula,
  anchor: (part, { index }) => <LandmarkView key={index} part={part} />,

  callout: (callout, { index, children: [title, ...blocks] }) => (
    <CalloutView key={index} callout={callout} title={title}>
      <Gradual step={ROWS_PER_STEP}>{blocks}</Gradual>
    </CalloutView>
  ),
  details: (part, { index, children: [title, ...blocks] }) => (
    <FramedFold key={index} part={part} open={part.open} title={title}>
      <Gradual step={ROWS_PER_STEP}>{blocks}</Gradual>
    </FramedFold>
  ),
  title: ({ spans }, { index, children, ancestors }) => {
    const [holder] = ancestors();
    return (
      <TitleView
        key={index}
        of={holder?.kind === "callout" ? holder.type : "details"}
        spans={spans}
      >
        {children}
      </TitleView>
    );
  },
  properties: (part, { index, children }) => (
    <PropertiesView key={index} part={part}>
      <Gradual step={ROWS_PER_STEP}>{children}</Gradual>
    </PropertiesView>
  ),
  property: ({ name, spans }, { index, children }) => (
    <PropertyView key={index} name={name}>
      <Inline spans={spans} style={prose.cell(false, "auto")}>
        {children}
      </Inline>
    </PropertyView>
  ),

  footnotes: (_, { index, children }) => (
    <Box key={index} role="list" style={prose.footnotes}>
      <Gradual step={ROWS_PER_STEP}>{children}</Gradual>
    </Box>
  ),
  footnote: (note, { index, children }) => (
    <FootnoteView key={index} note={note}>
      {children}
    </FootnoteView>
  ),
  "footnote-mark": (mark, { index }) => <FootnoteMarkView key={index} mark={mark} />,

  list: (_, { index, children, ancestors }) => {
    const levels = ancestors().filter(({ kind }) => kind === "list").length;
    return (
      <Box key={index} role="list" style={levels < 3 ? prose.stack : prose.deepList(levels)}>
        <Gradual step={ROWS_PER_STEP}>{children}</Gradual>
      </Box>
    );
  },
  item,

  table: (table, { index, children }) => (
    <TableView key={index} table={table}>
      <Gradual step={ROWS_PER_STEP}>{children}</Gradual>
    </TableView>
  ),
  row: (row, { index, children, ancestors }) => (
    <TableRow key={index} head={isInTableHead([row, ...ancestors()])}>
      {children}
    </TableRow>
  ),
  cell,

  text: ({ text }, { index }) => <Highlighted key={index} text={text} />,
  break: () => "\n",
  strong: emphasis,
  italic: emphasis,
  struck: styled,
  underlined: styled,
  marked: styled,
  key: styled,
  subscript: shifted,
  superscript: shifted,
  formula,
  code: ({ text }, { index }) => (
    <Words key={index} style={prose.inlineCode}>
      <Highlighted text={text} />
    </Words>
  ),
  link,
  "node-link": (part, { index }) => <NodeLinkView key={index} link={part} />,
  image: (image, { index }) => <Picture key={index} image={image} />,
};
