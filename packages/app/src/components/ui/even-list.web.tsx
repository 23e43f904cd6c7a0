import { defaultRangeExtractor, type Range, useVirtualizer } from "@tanstack/react-virtual";
import {
  Fragment,
  type ReactNode,
  useDeferredValue,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import { space } from "@/styles/theme";
import type { EvenListProps } from "./even-list";
import { rowShift } from "./row-shift";

/** Drawn beyond each edge, for a quick scroll and for the Tab key to reach. */
const SPARE_ROWS = 6;
/** The part of the view that lies above a row that is revealed. */
const ABOVE_REVEALED = 0.4;

/** The rows in view when the list last scrolled. */
interface Place<Item> {
  first: number;
  last: number;
  /** The list that they count in. */
  items: readonly Item[];
}

/** How many places the rows in view have moved in a newer list. */
function shiftSince<Item>(
  place: Place<Item>,
  items: readonly Item[],
  keyOf: (item: Item) => string,
): number {
  const [was, now] = [place.items[place.first], items[place.first]];
  if (was === undefined || (now !== undefined && keyOf(now) === keyOf(was))) return 0;
  return rowShift(place.items.map(keyOf), items.map(keyOf), place.first);
}

/** A row that scrolls away is removed, and with the focus gone the next Page Down would do nothing. */
function keepFocusWithin(list: HTMLElement): void {
  const focused = document.activeElement;
  if (focused === list || !focused || !list.contains(focused)) return;
  const [row, view] = [focused.getBoundingClientRect(), list.getBoundingClientRect()];
  if (row.bottom < view.top || row.top > view.bottom) list.focus({ preventScroll: true });
}

/**
 * No row is measured. FlashList measures them, which in a browser lays the document out several
 * times within one long task.
 */
export function EvenList<Item>(props: EvenListProps<Item>): ReactNode {
  const { keyOf, rowHeight, reveal } = props;
  // A screenful of new rows is then drawn in slices.
  const items = useDeferredValue(props.items);
  const scroller = useRef<HTMLDivElement>(null);
  /** From before the browser cut it to fit a shorter list. */
  const offset = useRef(0);
  const [place, setPlace] = useState<Place<Item>>({ first: 0, last: 0, items });
  const shift = shiftSince(place, items, keyOf);
  const shifted = { startIndex: place.first + shift, endIndex: place.last + shift };
  // oxlint-disable-next-line react/incompatible-library -- The build doesn't use React Compiler.
  const list = useVirtualizer({
    count: items.length,
    getScrollElement: () => scroller.current,
    estimateSize: () => rowHeight,
    overscan: SPARE_ROWS,
    paddingStart: space.sm,
    useFlushSync: false,
    // Rows that have moved stay drawn, and keep the focus, until the list has scrolled after them.
    rangeExtractor: (range: Range) =>
      defaultRangeExtractor(shift === 0 ? range : { ...range, ...shifted }),
  });
  useLayoutEffect(() => list.measure(), [list, rowHeight]);

  // What is in view stays where it is when rows come and go above it. The library's own anchor
  // would follow the top row wherever an agent moves it.
  useLayoutEffect(() => {
    if (shift === 0 || !scroller.current) return;
    scroller.current.scrollTop = offset.current + shift * rowHeight;
    // The browser's own event comes a frame later, or never if the list could not move.
    scroller.current.dispatchEvent(new Event("scroll"));
  }, [rowHeight, shift]);

  const revealed = useRef<string | null>(null);
  // Deferred with the rows that it is about.
  const request = `${reveal} ${useDeferredValue(props.revealRound)}`;
  useEffect(() => {
    if (revealed.current === request || !list.range) return;
    const index = items.findIndex((item) => keyOf(item) === reveal);
    if (index === -1) return;
    revealed.current = request;
    const { startIndex, endIndex } = list.range;
    if (index >= startIndex && index < endIndex) return;
    const above = Math.floor((endIndex - startIndex) * ABOVE_REVEALED);
    list.scrollToOffset((index - above) * rowHeight);
  });

  const rows = list.getVirtualItems();
  return (
    <div
      ref={scroller}
      data-testid={props.testID}
      tabIndex={-1}
      className="even-list"
      style={{ paddingBottom: space.sm }}
      onScroll={({ currentTarget }) => {
        offset.current = currentTarget.scrollTop;
        const first = Math.floor(offset.current / rowHeight);
        const last = first + Math.ceil(currentTarget.clientHeight / rowHeight);
        if (first !== place.first || shift !== 0) setPlace({ first, last, items });
        keepFocusWithin(currentTarget);
      }}
    >
      <div className="box" style={{ height: list.getTotalSize(), paddingTop: rows[0]?.start }}>
        {rows.map(({ index }) => {
          const item = items[index];
          return (
            item !== undefined && (
              <Fragment key={keyOf(item)}>{props.renderRow(item, index)}</Fragment>
            )
          );
        })}
      </div>
      {props.footer}
    </div>
  );
}
