import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { space } from "@/styles/theme";

const PADDING = { paddingVertical: space.sm };

export interface EvenListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item, index: number) => ReactElement;
  rowHeight: number;
  /** The key of a row to bring into view, once, as soon as the list has it. */
  reveal: string | null;
  /** Each new value brings that row into view again. */
  revealRound?: number;
  footer?: ReactElement | null;
  /** For pulling down, which only a phone has. */
  refresh?: { pending: boolean; run: () => void };
  testID: string;
}

/** A list of any length whose rows are all of one height. Only those in view are drawn. */
export function EvenList<Item>(props: EvenListProps<Item>): ReactNode {
  const { items, keyOf, renderRow, reveal } = props;
  const list = useRef<FlashListRef<Item>>(null);
  const revealed = useRef<string | null>(null);
  const request = `${reveal} ${props.revealRound}`;
  const index = items.findIndex((item) => keyOf(item) === reveal);
  useEffect(() => {
    if (index === -1 || revealed.current === request) return undefined;
    // The list lays its new rows out first.
    const timer = setTimeout(() => {
      revealed.current = request;
      const visible = list.current?.computeVisibleIndices();
      if (!visible || (index >= visible.startIndex && index < visible.endIndex)) return;
      void list.current?.scrollToIndex({ index, viewPosition: 0.4, animated: false });
    }, 100);
    return () => clearTimeout(timer);
  }, [index, request]);
  return (
    <FlashList
      ref={list}
      testID={props.testID}
      data={items}
      keyExtractor={keyOf}
      drawDistance={100}
      contentContainerStyle={PADDING}
      keyboardShouldPersistTaps="handled"
      refreshing={props.refresh?.pending}
      onRefresh={props.refresh?.run}
      ListFooterComponent={props.footer}
      renderItem={(row) => renderRow(row.item, row.index)}
    />
  );
}
