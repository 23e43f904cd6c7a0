import { memo, type ReactNode, useEffect, useLayoutEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native-unistyles";
import { readingColumn } from "@/components/ui/column";
import { TimesUnfilled } from "@/components/ui/gradual";
import { classOf } from "@/components/ui/style-class";
import { size, space } from "@/styles/theme";
import type { ScrollerProps } from "./scroller";

const MOST_TIMES_UNFILLED = 3;

/** A browser holds the reader's place by itself when text above it changes. */
export const Scroller = memo(function Scroller({ position, children }: ScrollerProps): ReactNode {
  const frame = useRef<HTMLDivElement>(null);
  const [timesUnfilled, setTimesUnfilled] = useState(0);
  // How much text fills a screen can only be guessed, so the guess is checked before it is painted.
  useLayoutEffect(() => {
    const scroll = frame.current;
    const unfilled = scroll && scroll.scrollHeight <= scroll.clientHeight;
    if (unfilled && timesUnfilled < MOST_TIMES_UNFILLED) setTimesUnfilled(timesUnfilled + 1);
  }, [timesUnfilled]);
  useEffect(() => {
    const scroll = frame.current;
    if (!scroll?.firstElementChild) return undefined;
    const sizes = new ResizeObserver(() =>
      position.resized({ viewport: scroll.clientHeight, content: scroll.scrollHeight }),
    );
    sizes.observe(scroll);
    sizes.observe(scroll.firstElementChild);
    const detach = position.attach((top) => scroll.scrollTo({ top }));
    return () => {
      sizes.disconnect();
      detach();
    };
  }, [position]);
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
      <div className={classOf([styles.column, readingColumn.roomBelow])}>
        <TimesUnfilled value={timesUnfilled}>{children}</TimesUnfilled>
      </div>
    </div>
  );
});

const styles = StyleSheet.create({
  // In flow: a flex column would lay all its blocks out again whenever one is added.
  column: {
    position: "relative",
    maxWidth: size.column + 2 * space.xl,
    _web: {
      boxSizing: "border-box",
      marginInline: "auto",
      // No breakpoint: a browser lets go of the reader's place when a rule changes the padding.
      paddingInline: `clamp(${space.lg}px, 4%, ${space.xl}px)`,
    },
  },
});
