import { openingOf } from "@aiwiki/protocol/markdown/opening";
import type { Footnote, FootnoteMark, Surroundings } from "@aiwiki/protocol/presentation/model";
import type { LazyBlock } from "@aiwiki/protocol/presentation/present";
import { memo, type ReactNode, use, useCallback, useMemo, useRef, useState } from "react";
import { useIsPainted } from "@/components/ui/after-paint";
import { Box } from "@/components/ui/bare";
import { AtOnce, DrawAtOnce, useGradual } from "@/components/ui/gradual";
import { useWiki } from "@/data/current-wiki";
import { isWide } from "@/styles/use-wide";
import { arriveAt, BlockScope } from "./arrival";
import { Terms } from "./highlight";
import { blocksOf } from "./parsed-bodies";
import { prose } from "./prose";
import { createRenderer } from "./renderer";
import { rules } from "./rules";
import { blockAt, partAt, type Spot } from "./spot";

const OPENING_CHARACTERS = 4000;

/** At first, only enough of a long body for one screen, which needn't wait until the rest is parsed. */
function useOpeningFirst(source: string, wholeAtOnce: boolean): string {
  const whole = useIsPainted(source.length > OPENING_CHARACTERS);
  return whole || wholeAtOnce || use(AtOnce) ? source : openingOf(source, OPENING_CHARACTERS);
}

const drawMarking = createRenderer(rules);
// With nothing to mark, a piece of text needs no component.
const drawPlain = createRenderer({ ...rules, text: ({ text }) => text });

interface Props {
  source: string;
  /** The level of the heading that it stands under. */
  level?: number;
  spot?: Spot | undefined;
}

type Follow = (from: Footnote | FootnoteMark, blockKey: string) => void;

/** The spot that was given last, or that of a footnote which was followed since. */
function useLatestSpot(given: Spot | undefined): [Spot | undefined, Follow] {
  const [latest, setLatest] = useState({ given, spot: given });
  if (given !== latest.given) setLatest({ given, spot: given });
  /** By footnote, the block from which the reader came to it. */
  const cameFrom = useRef<Record<number, string>>({});
  const follow = useCallback<Follow>(({ kind, number }, blockKey) => {
    if (kind === "footnote-mark") cameFrom.current[number] = blockKey;
    const spot: Spot =
      kind === "footnote-mark"
        ? { kind: "footnote", number }
        : { kind: "footnote-mark", number, blockKey: cameFrom.current[number] };
    setLatest((before) => ({ ...before, spot }));
  }, []);
  return [latest.spot, follow];
}

/** A body's blocks, with no view around them, so that a scroll view can hold its place by them. */
export function Body({ source, level = 1, spot: given }: Props): ReactNode {
  const [spot, follow] = useLatestSpot(given);
  const { origin } = useWiki().wiki;
  const surroundings = useMemo(
    (): Surroundings => ({ level, origin, audience: "members" }),
    [level, origin],
  );
  const parsed = useOpeningFirst(source, spot !== undefined);
  const blocks = useMemo(() => blocksOf(parsed), [parsed]);
  const target = useMemo(
    () => spot && blockAt(spot, blocks, surroundings),
    [spot, blocks, surroundings],
  );
  return (
    <DrawAtOnce when={target !== undefined}>
      <ByScreenfuls blocks={blocks}>
        {(block) => (
          <TopBlock
            key={block.key}
            block={block}
            surroundings={surroundings}
            spot={block === target ? spot : undefined}
            follow={follow}
          />
        )}
      </ByScreenfuls>
    </DrawAtOnce>
  );
}

function ByScreenfuls(props: {
  blocks: LazyBlock[];
  children: (block: LazyBlock) => ReactNode;
}): ReactNode {
  // A phone wraps each line once more.
  const step = isWide() ? 30 : 18;
  return useGradual(props.blocks, (block) => block.lines, step).map(props.children);
}

interface BlockProps {
  block: LazyBlock;
  surroundings: Surroundings;
  spot: Spot | undefined;
  follow: Follow;
}

const TopBlock = memo(
  function TopBlock({ block, surroundings, spot, follow }: BlockProps): ReactNode {
    const draw = use(Terms).length > 0 ? drawMarking : drawPlain;
    const presented = block.present(surroundings);
    const first = presented.find(({ kind }) => kind !== "anchor");
    const wanted = spot && partAt(spot, presented);
    return (
      <Box
        ref={spot && !wanted ? arriveAt(spot) : undefined}
        collapsable={false}
        style={first && (first.kind === "heading" ? prose.headingBlock : prose.block)}
      >
        <BlockScope value={{ spot, wanted, follow: (from) => follow(from, block.key) }}>
          {draw(presented)}
        </BlockScope>
      </Box>
    );
  },
  // A block under the same key reads the same.
  (before, after) => before.spot === after.spot && before.surroundings === after.surroundings,
);
