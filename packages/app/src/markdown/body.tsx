import { memo, type ReactNode, startTransition, use, useEffect, useMemo, useState } from "react";
import { View } from "react-native";
import { AstRenderer, tokensToAST } from "react-native-markdown-display";
import { afterPaint } from "../components/ui/after-paint";
import { Box } from "../components/ui/bare";
import { useGradual } from "../components/ui/gradual";
import { isWide } from "../styles/use-wide";
import { type Block, blocksOf, blockText } from "./blocks";
import { bestMatch } from "./find";
import { Terms } from "./highlight";
import { prose } from "./prose";
import { rules } from "./rules";

const OPENING_CHARACTERS = 4000;

/** At first, only enough of a long body for one screen, which needn't wait until the rest is parsed. */
function useOpeningFirst(source: string, wholeAtOnce: boolean): string {
  const end = source.indexOf("\n", OPENING_CHARACTERS);
  const [whole, setWhole] = useState(wholeAtOnce || end === -1);
  useEffect(
    () => (whole ? undefined : afterPaint(() => startTransition(() => setWhole(true)))),
    [whole],
  );
  return whole || end === -1 ? source : source.slice(0, end);
}

const markingRenderer = new AstRenderer(rules, {});
// With nothing to mark, a piece of text needs no component.
const plainRenderer = new AstRenderer({ ...rules, text: (node) => node.content }, {});

interface Props {
  source: string;
  /** Words to look for, and a ref for the block that has most of them. */
  target?: { terms: readonly string[]; ref: (view: View | null) => void };
}

/** A body's blocks, with no view around them, so that a scroll view can hold its place by them. */
export function Body({ source, target }: Props): ReactNode {
  const terms = target?.terms;
  // The best match may be anywhere, so a search waits for the whole text.
  const parsed = useOpeningFirst(source, Boolean(terms?.length));
  const blocks = useMemo(() => blocksOf(parsed), [parsed]);
  const match = useMemo(
    () => (terms?.length ? bestMatch(blocks.map(blockText), terms) : -1),
    [blocks, terms],
  );
  // About a screenful at a time. A phone wraps each line once more.
  const step = isWide() ? 30 : 18;
  return useGradual(blocks, (block) => block.lines, step).map((block, index) => (
    <BlockView key={block.key} block={block} matchRef={index === match ? target?.ref : undefined} />
  ));
}

interface BlockProps {
  block: Block;
  matchRef: ((view: View | null) => void) | undefined;
}

const BlockView = memo(
  function BlockView({ block, matchRef }: BlockProps): ReactNode {
    const renderer = use(Terms).length > 0 ? markingRenderer : plainRenderer;
    const heading = block.tokens()[0]?.type === "heading_open";
    const props = {
      collapsable: false,
      style: heading ? prose.headingBlock : prose.block,
      children: tokensToAST(block.tokens()).map((node) => renderer.renderNode(node, [])),
    };
    // Only a real view can be measured.
    return matchRef ? <View ref={matchRef} {...props} /> : <Box {...props} />;
  },
  // A block under the same key reads the same.
  (before, after) => before.matchRef === after.matchRef,
);
