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
import { space } from "@/styles/theme";
import type { EvenListProps } from "./even-list";
import { rowShift } from "./row-shift";

/** Drawn beyond each edge, for a quick scroll and for the Tab key to reach. */
const SPARE_ROWS = 6;

/** The first row in view. */
interface Top<Item> {
  index: number;
  /** The list that `index` counts in. */
  items: readonly Item[];
  /** The list has yet to scroll there. */
  jump?: boolean;
}

/** A row that scrolls away is removed, and with the focus gone the next Page Down would do nothing. */
function keepFocusWithin(list: HTMLElement): void {
  const focused = document.activeElement;
  if (focused === list || !focused || !list.contains(focused)) return;
  const [row, view] = [focused.getBoundingClientRect(), list.getBoundingClientRect()];
  if (row.bottom < view.top || row.top > view.bottom) list.focus({ preventScroll: true });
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
  const [top, setTop] = useState<Top<Item>>({ index: 0, items });

  // What is in view stays where it is when rows come and go above it.
  const [was, now] = [top.items[top.index], items[top.index]];
  const unmoved = was === undefined || (now !== undefined && keyOf(now) === keyOf(was));
  const shift = unmoved ? 0 : rowShift(top.items.map(keyOf), items.map(keyOf), top.index);
  const first = Math.max(0, top.index + shift);
  useLayoutEffect(() => {
    if (!scroller.current || (unmoved && !top.jump)) return;
    offset.current = top.jump ? first * rowHeight : offset.current + shift * rowHeight;
    scroller.current.scrollTop = offset.current;
    setTop({ index: first, items });
  }, [first, items, rowHeight, shift, top.jump, unmoved]);

  const revealed = useRef<string | null>(null);
  useEffect(() => {
    if (revealed.current === reveal || !scroller.current) return;
    const index = items.findIndex((item) => keyOf(item) === reveal);
    if (index === -1) return;
    revealed.current = reveal;
    const inView = Math.floor(scroller.current.clientHeight / rowHeight) - 1;
    if (index >= first && index < first + inView) return;
    const above = Math.max(0, index - Math.floor(inView * 0.4));
    startTransition(() => setTop({ index: above, items, jump: true }));
  });

  const count = Math.ceil(useWindowDimensions().height / rowHeight) + 2 * SPARE_ROWS;
  const start = Math.max(0, Math.min(first - SPARE_ROWS, items.length - count));
  return (
    <div
      ref={scroller}
      data-testid={props.testID}
      tabIndex={-1}
      className="even-list"
      style={{ paddingBlock: space.sm }}
      onScroll={({ currentTarget }) => {
        offset.current = currentTarget.scrollTop;
        const index = Math.floor(offset.current / rowHeight);
        if (index !== top.index) setTop({ index, items });
        keepFocusWithin(currentTarget);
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
