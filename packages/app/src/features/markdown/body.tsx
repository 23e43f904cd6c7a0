import { bestMatch } from "@aiwiki/protocol/matching/find";
import type { Sought } from "@aiwiki/protocol/matching/matches";
import type { Surroundings } from "@aiwiki/protocol/presentation/model";
import { type LazyBlock, presentLazily } from "@aiwiki/protocol/presentation/present";
import { blocksText, type TextOptions } from "@aiwiki/protocol/presentation/text";
import { LRUCache } from "lru-cache";
import { memo, type ReactNode, startTransition, use, useEffect, useMemo, useState } from "react";
import { View } from "react-native";
import { afterPaint } from "@/components/ui/after-paint";
import { Box } from "@/components/ui/bare";
import { useGradual } from "@/components/ui/gradual";
import { useWiki } from "@/data/current-wiki";
import { isWide } from "@/styles/use-wide";
import { Terms } from "./highlight";
import { prose } from "./prose";
import { createRenderer } from "./renderer";
import { rules } from "./rules";

const OPENING_CHARACTERS = 4000;
/** Some dozens of pages. Parsed, they take many times the room of their text. */
const CHARACTERS_REMEMBERED = 500_000;
const SEARCHED_TEXT: TextOptions = { titleOf: () => " ", images: true };

/** A body that was read a short while ago is not parsed again. */
const remembered = new LRUCache<string, LazyBlock[]>({
  maxSize: CHARACTERS_REMEMBERED,
  sizeCalculation: (_, source) => source.length + 1,
  memoMethod: (source) => presentLazily(source),
});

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

const drawMarking = createRenderer(rules);
// With nothing to mark, a piece of text needs no component.
const drawPlain = createRenderer({ ...rules, text: ({ text }) => text });

interface Props {
  source: string;
  /** The level of the heading that it stands under. */
  level?: number;
  /** Words to look for, and a ref for the block that has most of them. */
  target?: { terms: readonly Sought[]; ref: (view: View | null) => void };
}

/** A body's blocks, with no view around them, so that a scroll view can hold its place by them. */
export function Body({ source, level = 1, target }: Props): ReactNode {
  const { origin } = useWiki().wiki;
  const surroundings = useMemo(
    (): Surroundings => ({ level, origin, audience: "members" }),
    [level, origin],
  );
  const terms = target?.terms;
  // The best match may be anywhere, so a search waits for the whole text.
  const parsed = useOpeningFirst(source, Boolean(terms?.length));
  const blocks = useMemo(() => remembered.memo(parsed), [parsed]);
  const match = useMemo(() => {
    if (!terms?.length) return -1;
    return bestMatch(
      blocks.map((block) => blocksText(block.present(surroundings), SEARCHED_TEXT)),
      terms,
    );
  }, [blocks, terms, surroundings]);
  // About a screenful at a time. A phone wraps each line once more.
  const step = isWide() ? 30 : 18;
  return useGradual(blocks, (block) => block.lines, step).map((block, index) => (
    <TopBlock
      key={block.key}
      block={block}
      surroundings={surroundings}
      matchRef={index === match ? target?.ref : undefined}
    />
  ));
}

interface BlockProps {
  block: LazyBlock;
  surroundings: Surroundings;
  matchRef: ((view: View | null) => void) | undefined;
}

const TopBlock = memo(
  function TopBlock({ block, surroundings, matchRef }: BlockProps): ReactNode {
    const draw = use(Terms).length > 0 ? drawMarking : drawPlain;
    const presented = block.present(surroundings);
    const first = presented.find(({ kind }) => kind !== "anchor");
    const props = {
      collapsable: false,
      style: first && (first.kind === "heading" ? prose.headingBlock : prose.block),
      children: draw(presented),
    };
    // Only a real view can be measured.
    return matchRef ? <View ref={matchRef} {...props} /> : <Box {...props} />;
  },
  // A block under the same key reads the same.
  (before, after) =>
    before.matchRef === after.matchRef && before.surroundings === after.surroundings,
);
