import { Fragment, type ReactNode } from "react";
import type { ASTNode, RenderRules } from "react-native-markdown-display";
import { Box, Words } from "../components/ui/bare";
import { Gradual } from "../components/ui/gradual";
import { Highlighted } from "./highlight";
import { Inline } from "./inline";
import { NodeLink, WebLink } from "./links";
import { ListItem } from "./list-item";
import { Picture } from "./picture";
import { prose } from "./prose";
import { Sideways } from "./sideways";
import { nodeText, Table, TableCell, TableRow } from "./table";

const ROWS_PER_STEP = 20;

function contents(node: ASTNode, children: ReactNode[]): ReactNode {
  return <Fragment key={node.index}>{children}</Fragment>;
}

function rows(node: ASTNode, children: ReactNode[]): ReactNode {
  return (
    <Gradual key={node.index} step={ROWS_PER_STEP}>
      {children}
    </Gradual>
  );
}

function list(node: ASTNode, children: ReactNode[]): ReactNode {
  return (
    <Box key={node.index} role="list" style={prose.stack}>
      {rows(node, children)}
    </Box>
  );
}

function cell(node: ASTNode, children: ReactNode[]): ReactNode {
  return (
    <TableCell key={node.index} node={node}>
      {children}
    </TableCell>
  );
}

function codeBlock(node: ASTNode): ReactNode {
  return (
    <Box key={node.index} style={prose.codeBlock}>
      <Sideways>
        <Words selectable style={prose.code}>
          <Highlighted text={node.content.replace(/\n$/, "")} />
        </Words>
      </Sideways>
    </Box>
  );
}

/** Each weight and slant is a font of its own, so one can't be inherited under the other. */
function emphasis(node: ASTNode, children: ReactNode[], parents: ASTNode[]): ReactNode {
  const types = [node, ...parents].map(({ type }) => type);
  const strong = types.some((type) => /^(?:strong|th|heading\d)$/.test(type));
  const slanted = strong ? prose.strongItalic : prose.italic;
  return (
    <Words key={node.index} style={types.includes("em") ? slanted : prose.strong}>
      {children}
    </Words>
  );
}

function image(node: ASTNode, _: ReactNode[], parents: ASTNode[]): ReactNode {
  const src = String(node.attributes.src);
  const alt = nodeText(node);
  if (parents[0]?.type === "inline") return <Picture key={node.index} src={src} alt={alt} />;
  // Inside a link or emphasis there is room for text only.
  if (parents.some(({ type }) => type === "link")) return alt || src;
  return (
    <WebLink key={node.index} href={src}>
      {alt || src}
    </WebLink>
  );
}

/** How each token of the wiki's dialect is drawn. */
export const rules: RenderRules = {
  paragraph: contents,
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, contents])),
  inline: (node, children, parents) => (
    <Inline key={node.index} node={node} parent={parents[0]}>
      {children}
    </Inline>
  ),
  blockquote: (node, children) => (
    <Box key={node.index} style={prose.quote}>
      {rows(node, children)}
    </Box>
  ),
  hr: (node) => <Box key={node.index} role="separator" style={prose.rule} />,
  fence: codeBlock,
  code_block: codeBlock,

  bullet_list: list,
  ordered_list: list,
  list_item: (node, children, parents) => (
    <ListItem key={node.index} node={node} list={parents[0]}>
      {children}
    </ListItem>
  ),
  // Its list item draws it, in place of the bullet.
  task_box: () => null,

  table: (node, children) => (
    <Table key={node.index} node={node}>
      {children}
    </Table>
  ),
  thead: contents,
  tbody: rows,
  tr: (node, children, parents) => (
    <TableRow key={node.index} head={parents[0]?.type === "thead"}>
      {children}
    </TableRow>
  ),
  th: cell,
  td: cell,

  text: (node) => <Highlighted key={node.index} text={node.content} />,
  // An escape or entity in an image's description.
  text_special: (node) => node.content,
  softbreak: () => " ",
  hardbreak: () => "\n",
  strong: emphasis,
  em: emphasis,
  s: (node, children) => (
    <Words key={node.index} style={prose.struck}>
      {children}
    </Words>
  ),
  code_inline: (node) => (
    <Words key={node.index} style={prose.inlineCode}>
      <Highlighted text={node.content} />
    </Words>
  ),
  link: (node, children) => (
    <WebLink key={node.index} href={String(node.attributes.href)}>
      {children}
    </WebLink>
  ),
  node_link: (node) => (
    <NodeLink key={node.index} target={String(node.attributes.target)} label={node.content} />
  ),
  image,
};
