import { memo, type ReactNode, useEffect, useLayoutEffect, useRef, useState } from "react";
import { flushSync } from "react-dom";
import { StyleSheet } from "react-native-unistyles";
import { readingColumn } from "@/components/ui/column";
import { DrawAtOnce, TimesUnfilled } from "@/components/ui/gradual";
import { prepareWhenIdle } from "@/components/ui/prepare-styles";
import { classOf } from "@/components/ui/style-class";
import { size, space } from "@/styles/theme";
import { keepPlaceOnLeaving, placeBeforeReload, returnTo } from "./place-over-reload.web";
import { takeScrollKeys } from "./scroll-keys.web";
import type { ScrollerProps } from "./scroller";

const MOST_TIMES_UNFILLED = 3;

/** A browser holds the reader's place by itself when text above it changes. */
export const Scroller = memo(function Scroller({
  position,
  roomBeside,
  children,
}: ScrollerProps): ReactNode {
  const frame = useRef<HTMLDivElement>(null);
  const [timesUnfilled, setTimesUnfilled] = useState(0);
  const [whole, setWhole] = useState(() => Boolean(placeBeforeReload()?.block));
  // How much text fills a screen can only be guessed, so the guess is checked before it is painted.
  useLayoutEffect(() => {
    const scroll = frame.current;
    const unfilled = scroll && scroll.scrollHeight <= scroll.clientHeight;
    if (unfilled && timesUnfilled < MOST_TIMES_UNFILLED) setTimesUnfilled(timesUnfilled + 1);
  }, [timesUnfilled]);
  useEffect(() => {
    const scroll = frame.current;
    if (!scroll?.firstElementChild) return undefined;
    let place = placeBeforeReload();
    let reached = 0;
    const sizes = new ResizeObserver(() => {
      // A reader who has scrolled up no longer wants to be taken on.
      if (place && (scroll.scrollTop < reached || returnTo(place, scroll))) place = null;
      reached = scroll.scrollTop - scroll.clientHeight;
      position.resized({ viewport: scroll.clientHeight, content: scroll.scrollHeight });
    });
    sizes.observe(scroll);
    sizes.observe(scroll.firstElementChild);
    const detach = position.attach((top) => scroll.scrollTo({ top }));
    return () => {
      sizes.disconnect();
      detach();
    };
  }, [position]);
  useEffect(() => {
    const scroll = frame.current;
    if (!scroll) return undefined;
    const isInFront = (): boolean => !scroll.closest(".screen[aria-hidden=true]");
    const stops = [
      keepPlaceOnLeaving(scroll, isInFront),
      takeScrollKeys(scroll, isInFront, () => flushSync(() => setWhole(true))),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);
  return (
    <div
      ref={frame}
      data-testid="page-scroll"
      // So that the arrow keys can scroll it.
      tabIndex={0}
      className="reading"
      onScroll={({ currentTarget }) => {
        // A browser reports the top for a page that has just been covered.
        if (currentTarget.clientHeight > 0) position.scrolled(currentTarget.scrollTop);
      }}
    >
      <div tabIndex={-1} className={classOf([styles.column, readingColumn.roomBelow])}>
        <TimesUnfilled value={timesUnfilled}>
          <DrawAtOnce when={whole}>{children}</DrawAtOnce>
        </TimesUnfilled>
      </div>
      {roomBeside && <div className={classOf(styles.roomBeside)} />}
      {roomBeside && <div className={classOf(styles.counterweight)} />}
    </div>
  );
});

const styles = StyleSheet.create({
  // In flow: a flex column would lay all its blocks out again whenever one is added.
  column: {
    position: "relative",
    flexBasis: size.column + 2 * space.xl,
    minWidth: 0,
    _web: {
      boxSizing: "border-box",
      // No breakpoint: a browser lets go of the reader's place when a rule changes the padding.
      paddingInline: `clamp(${space.lg}px, 4%, ${space.xl}px)`,
    },
  },
  // Views and not margins, for the same reason.
  roomBeside: { width: size.contents, flexShrink: 0 },
  // Keeps the text centred for as long as there is room.
  counterweight: {
    width: size.contents,
    minWidth: space.xl,
    flexShrink: 1000,
    _web: { order: -1 },
  },
});
prepareWhenIdle(styles);
