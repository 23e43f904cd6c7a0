import { createContext, type ReactNode, use } from "react";
import type { ASTNode } from "react-native-markdown-display";
import { Box, Words, type WordsProps } from "../components/ui/bare";
import { Gradual } from "../components/ui/gradual";
import { prose } from "./prose";

/** The level of the heading that a body stands under. The body's own headings rank below it. */
export const HeadingLevel = createContext(1);

const SPANS_PER_STEP = 200;

interface Props {
  node: ASTNode;
  /** The paragraph, heading or cell that holds the text. */
  parent: ASTNode | undefined;
  children: ReactNode[];
}

function textProps(parent: ASTNode | undefined, under: number): WordsProps {
  if (parent?.type.startsWith("heading")) {
    const written = Number(parent.type.at(-1));
    const level = Math.min(6, under + Math.max(1, written - 1));
    return { role: "heading", "aria-level": level, style: prose.heading(level) };
  }
  if (parent?.type !== "th" && parent?.type !== "td") return { style: prose.text };
  const written = String(parent.attributes.style);
  const align = (["center", "right"] as const).find((side) => written.endsWith(side)) ?? "auto";
  return { style: prose.cell(parent.type === "th", align) };
}

/** A run of text. An image can't flow in it, so each one gets a line of its own. */
export function Inline({ node, parent, children }: Props): ReactNode {
  const props = textProps(parent, use(HeadingLevel));
  const parts: ReactNode[] = [];
  let from = 0;
  function endRun(to: number): void {
    const spans = children.slice(from, to);
    const blank = node.children
      .slice(from, to)
      .every(({ type, content }) => type === "softbreak" || (type === "text" && !content.trim()));
    if (blank) return;
    parts.push(
      <Words key={`run ${from}`} selectable {...props}>
        {spans.length > SPANS_PER_STEP ? <Gradual step={SPANS_PER_STEP}>{spans}</Gradual> : spans}
      </Words>,
    );
  }
  node.children.forEach((child, index) => {
    if (child.type !== "image") return;
    endRun(index);
    parts.push(children[index]);
    from = index + 1;
  });
  endRun(children.length);
  return parts.length > 1 ? <Box style={prose.stack}>{parts}</Box> : parts;
}
