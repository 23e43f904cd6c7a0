import { useIsFocused } from "expo-router";
import {
  createContext,
  memo,
  type ReactNode,
  use,
  useEffect,
  useId,
  useRef,
  useState,
} from "react";
import { ScrollView, type View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { create } from "zustand";
import { readingColumn } from "../components/ui/column";
import { space } from "../styles/theme";
import { ReadingPosition } from "./reading-position";

const PAST_TITLE = 96;
const PAGES_KEPT_DRAWN = 5;
/** On phones. Browsers hold the reader's place by themselves when text above it changes. */
const HOLD_PLACE = { minIndexForVisible: 0 };

const Position = createContext<ReadingPosition | null>(null);
const useRecentPages = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Every page that was read stays in the stack, but only the last few keep their text drawn. */
function useKeptDrawn(): boolean {
  const focused = useIsFocused();
  const id = useId();
  useEffect(() => {
    if (!focused) return;
    useRecentPages.setState(({ ids }) => ({
      ids: [id, ...ids.filter((other) => other !== id)].slice(0, PAGES_KEPT_DRAWN),
    }));
  }, [focused, id]);
  return useRecentPages(({ ids }) => focused || ids.includes(id));
}

interface Props {
  onPastTitle: (past: boolean) => void;
  children: ReactNode;
}

export function ReadingScroll(props: Props): ReactNode {
  const [position] = useState(() => new ReadingPosition());
  return useKeptDrawn() && <Scroller {...props} position={position} />;
}

const Scroller = memo(function Scroller(props: Props & { position: ReadingPosition }): ReactNode {
  const { position, onPastTitle, children } = props;
  const scroll = useRef<ScrollView>(null);
  useEffect(() => position.attach(scroll.current), [position]);
  return (
    <Position value={position}>
      <ScrollView
        ref={scroll}
        testID="page-scroll"
        tabIndex={0}
        style={styles.scroll}
        contentContainerStyle={[readingColumn.column, styles.content]}
        maintainVisibleContentPosition={HOLD_PLACE}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => {
          // A browser reports the top for a page that has just been covered.
          if (nativeEvent.layoutMeasurement.height === 0) return;
          position.scrolled(nativeEvent.contentOffset.y);
          onPastTitle(nativeEvent.contentOffset.y > PAST_TITLE);
        }}
        onLayout={({ nativeEvent }) => position.resized({ viewport: nativeEvent.layout.height })}
        onContentSizeChange={(_, content) => position.resized({ content })}
      >
        {children}
      </ScrollView>
    </Position>
  );
});

/** Calls `load` once the reader is within two screens of the end. */
export function useNearEnd(enabled: boolean, load: () => unknown): void {
  const position = use(Position);
  useEffect(() => (enabled ? position?.whenNearEnd(load) : undefined), [enabled, load, position]);
}

/** A ref for the block to open the page at. Only the first one given is scrolled to. */
export function useScrollToMatch(): (view: View | null) => void {
  return use(Position)?.showMatch ?? ignore;
}

function ignore(): void {}

const styles = StyleSheet.create((_, runtime) => ({
  scroll: { flex: 1, _web: { outlineOffset: -2 } },
  // A flex column would lay all its blocks out again whenever one is added.
  content: { paddingBottom: space.huge + runtime.insets.bottom, _web: { display: "block" } },
}));
