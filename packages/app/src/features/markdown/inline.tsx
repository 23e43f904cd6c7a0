import type { Span } from "@aiwiki/protocol/presentation/model";
import type { ReactNode } from "react";
import { Box, Words, type WordsProps } from "@/components/ui/bare";
import { Gradual } from "@/components/ui/gradual";
import { prose } from "./prose";

const SPANS_PER_STEP = 200;

interface Props extends WordsProps {
  spans: readonly Span[];
  /** The spans, drawn. */
  children: ReactNode[];
}

/** A run of text. An image can't flow in it, so each one gets a line of its own. */
export function Inline({ spans, children, ...look }: Props): ReactNode {
  const parts: ReactNode[] = [];
  let from = 0;
  function endRun(to: number): void {
    if (spans.slice(from, to).every((span) => span.kind === "text" && !span.text.trim())) return;
    const run = children.slice(from, to);
    parts.push(
      <Words key={`run ${from}`} selectable {...look}>
        {run.length > SPANS_PER_STEP ? <Gradual step={SPANS_PER_STEP}>{run}</Gradual> : run}
      </Words>,
    );
  }
  spans.forEach((span, index) => {
    if (span.kind !== "image") return;
    endRun(index);
    parts.push(children[index]);
    from = index + 1;
  });
  endRun(spans.length);
  return parts.length > 1 ? <Box style={prose.stack}>{parts}</Box> : parts;
}
