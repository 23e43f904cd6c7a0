import {
  Fragment,
  type ReactNode,
  startTransition,
  useDeferredValue,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import { useWindowDimensions } from "react-native";
import { space } from "../../styles/theme";
import type { EvenListProps } from "./even-list";

/** Drawn beyond each edge, for a quick scroll and for the Tab key to reach. */
const SPARE_ROWS = 6;

/** The first row in view. */
interface Top {
  index: number;
  key: string | null;
  /** The list has yet to scroll there. */
  jump?: boolean;
}

/**
 * Places rows by arithmetic. FlashList measures them, which in a browser lays the document out
 * several times within one long task.
 */
export function EvenList<Item>(props: EvenListProps<Item>): ReactNode {
  const { keyOf, rowHeight, reveal } = props;
  // A screenful of new rows is then drawn in slices.
  const items = useDeferredValue(props.items);
  const scroller = useRef<HTMLDivElement>(null);
  const offset = useRef(0);
  const [top, setTop] = useState<Top>({ index: 0, key: null });

  function topAt(index: number): Top {
    const item = items[index];
    return { index, key: item === undefined ? null : keyOf(item) };
  }

  // The top row stays where it is when rows come and go above it.
  const found = items.findIndex((item) => keyOf(item) === top.key);
  const first = found === -1 ? top.index : found;
  useLayoutEffect(() => {
    if (!scroller.current || (first === top.index && !top.jump)) return;
    offset.current = top.jump
      ? first * rowHeight
      : offset.current + (first - top.index) * rowHeight;
    scroller.current.scrollTop = offset.current;
    setTop({ index: first, key: top.key });
  }, [first, top, rowHeight]);

  const revealed = useRef<string | null>(null);
  useEffect(() => {
    if (revealed.current === reveal || !scroller.current) return;
    const index = items.findIndex((item) => keyOf(item) === reveal);
    if (index === -1) return;
    revealed.current = reveal;
    const inView = Math.floor(scroller.current.clientHeight / rowHeight) - 1;
    if (index >= first && index < first + inView) return;
    const above = Math.max(0, index - Math.floor(inView * 0.4));
    startTransition(() => setTop({ ...topAt(above), jump: true }));
  });

  const count = Math.ceil(useWindowDimensions().height / rowHeight) + 2 * SPARE_ROWS;
  const start = Math.max(0, Math.min(first - SPARE_ROWS, items.length - count));
  return (
    <div
      ref={scroller}
      data-testid={props.testID}
      className="even-list"
      style={{ paddingBlock: space.sm }}
      onScroll={({ currentTarget }) => {
        offset.current = currentTarget.scrollTop;
        const index = Math.floor(offset.current / rowHeight);
        if (index !== top.index) setTop(topAt(index));
      }}
    >
      <div
        className="box"
        style={{ height: items.length * rowHeight, paddingTop: start * rowHeight }}
      >
        {items.slice(start, start + count).map((item, index) => (
          <Fragment key={keyOf(item)}>{props.renderRow(item, start + index)}</Fragment>
        ))}
      </div>
      {props.footer}
    </div>
  );
}
