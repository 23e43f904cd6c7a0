import { memo, type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { AstRenderer, tokensToAST } from "react-native-markdown-display";
import { useGradual } from "../components/ui/gradual";
import { type Block, blockText, splitIntoBlocks } from "./blocks";
import { bestMatch } from "./find";
import { prose } from "./prose";
import { rules } from "./rules";

/** A little over a screenful of ordinary prose. */
const WEIGHT_PER_STEP = 120;

const renderer = new AstRenderer(rules, {});

interface Props {
  source: string;
  /** Words to look for, and a ref for the block that has most of them. */
  target?: { terms: readonly string[]; ref: (view: View | null) => void };
}

/** A body's blocks, with no view around them, so that a scroll view can hold its place by them. */
export function Body({ source, target }: Props): ReactNode {
  const blocks = useMemo(() => splitIntoBlocks(source), [source]);
  const terms = target?.terms;
  const match = useMemo(
    () => (terms?.length ? bestMatch(blocks.map(blockText), terms) : -1),
    [blocks, terms],
  );
  return useGradual(blocks, (block) => block.weight, WEIGHT_PER_STEP).map((block, index) => (
    <BlockView key={block.key} block={block} matchRef={index === match ? target?.ref : undefined} />
  ));
}

interface BlockProps {
  block: Block;
  matchRef: ((view: View | null) => void) | undefined;
}

const BlockView = memo(
  function BlockView({ block, matchRef }: BlockProps): ReactNode {
    const heading = block.tokens[0]?.type === "heading_open";
    return (
      <View ref={matchRef} collapsable={false} style={heading ? prose.headingBlock : prose.block}>
        {tokensToAST(block.tokens).map((node) => renderer.renderNode(node, []))}
      </View>
    );
  },
  // A block under the same key reads the same.
  (before, after) => before.matchRef === after.matchRef,
);
