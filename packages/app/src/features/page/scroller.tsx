import { memo, type ReactNode, useEffect, useRef } from "react";
import { ScrollView } from "react-native";
import { readingColumn } from "@/components/ui/column";
import { size } from "@/styles/theme";
import type { ReadingPosition } from "./reading-position";

/** Holds the reader's place when text above it changes. */
const HOLD_PLACE = { minIndexForVisible: 0 };
const ROOM_BESIDE = { marginRight: size.contents };

export interface ScrollerProps {
  position: ReadingPosition;
  /** Whether to leave room for the contents list. */
  roomBeside: boolean;
  children: ReactNode;
}

/** The reading column, which tells `position` how it is scrolled and sized. */
export const Scroller = memo(function Scroller({
  position,
  roomBeside,
  children,
}: ScrollerProps): ReactNode {
  const scroll = useRef<ScrollView>(null);
  useEffect(
    () => position.attach((y) => scroll.current?.scrollTo({ y, animated: false })),
    [position],
  );
  return (
    <ScrollView
      ref={scroll}
      testID="page-scroll"
      style={roomBeside && ROOM_BESIDE}
      contentContainerStyle={[readingColumn.column, readingColumn.roomBelow]}
      maintainVisibleContentPosition={HOLD_PLACE}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => position.scrolled(nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => position.resized({ viewport: nativeEvent.layout.height })}
      onContentSizeChange={(_, content) => position.resized({ content })}
    >
      {children}
    </ScrollView>
  );
});
