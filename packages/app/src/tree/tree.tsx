import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { router } from "expo-router";
import { type ReactNode, type RefObject, useCallback, useEffect, useRef } from "react";
import { QueryState } from "../components/ui/states";
import { showFailure } from "../components/ui/toast-store";
import { useWiki } from "../data/current-wiki";
import { isGone } from "../data/failure";
import { useNodeActions } from "../node-actions/use-node-actions";
import { space } from "../styles/theme";
import { useWide } from "../styles/use-wide";
import { FirstSteps } from "./first-steps";
import { MovingRow } from "./moving-row";
import { NodeRow } from "./node-row";
import { rememberRows } from "./row-motion";
import type { TreeRow } from "./rows";
import { toggleNode, useTreeState } from "./tree-state";
import { useTreeRows } from "./use-tree-rows";

const LIST_PADDING = { paddingVertical: space.sm };

interface Props {
  /** False while another screen covers the tree, which then stops refreshing. */
  inFront: boolean;
  refresh: { pending: boolean; run: () => void };
}

export function Tree({ inFront, refresh }: Props): ReactNode {
  const { wiki } = useWiki();
  const wide = useWide();
  const { rows, reads } = useTreeRows(inFront);
  const { itemsFor, sheets } = useNodeActions();
  const current = useTreeState((state) => state.current);
  const list = useRef<FlashListRef<TreeRow>>(null);
  useScrollToCurrent(list, rows, inFront ? current : null);

  const shown = useRef(rows);
  useEffect(() => {
    shown.current = rows;
  });
  const toggle = useCallback(
    (nodeId: string) => {
      rememberRows(shown.current);
      toggleNode(wiki.id, nodeId);
    },
    [wiki.id],
  );

  // A node whose children can't be had closes again, and says why.
  const failedId = rows.find(({ node, state }) => {
    const read = state === "loading" ? reads.get(node.id) : undefined;
    return read?.error && !read.isFetching;
  })?.node.id;
  const failure = failedId && reads.get(failedId)?.error;
  useEffect(() => {
    if (!failedId) return;
    toggle(failedId);
    if (!isGone(failure)) showFailure(failure, () => toggle(failedId));
  }, [failedId, failure, toggle]);

  const root = reads.get(wiki.root_node_id);
  if (rows.length === 0) return root && <QueryState query={root} />;
  return (
    <>
      <FlashList
        ref={list}
        testID="tree"
        data={rows}
        extraData={current}
        keyExtractor={(row) => row.node.id}
        drawDistance={100}
        contentContainerStyle={LIST_PADDING}
        refreshing={refresh.pending}
        onRefresh={refresh.run}
        ListFooterComponent={!wide && rows[0]?.state === "leaf" ? FirstSteps : null}
        renderItem={({ item, index }) => (
          <MovingRow id={item.node.id} index={index}>
            <NodeRow
              {...item}
              wikiId={wiki.id}
              selected={item.node.id === current}
              itemsFor={itemsFor}
              onOpen={router.navigate}
              onToggle={toggle}
            />
          </MovingRow>
        )}
      />
      {sheets}
    </>
  );
}

/** Brings the current page's row into view, once, as soon as the tree has it. */
function useScrollToCurrent(
  list: RefObject<FlashListRef<TreeRow> | null>,
  rows: readonly TreeRow[],
  current: string | null,
): void {
  const revealed = useRef<string | null>(null);
  const index = rows.findIndex((row) => row.node.id === current);
  useEffect(() => {
    if (index === -1 || revealed.current === current) return undefined;
    // The list lays its new rows out first.
    const timer = setTimeout(() => {
      revealed.current = current;
      const visible = list.current?.computeVisibleIndices();
      if (!visible || (index >= visible.startIndex && index < visible.endIndex)) return;
      void list.current?.scrollToIndex({ index, viewPosition: 0.4, animated: false });
    }, 100);
    return () => clearTimeout(timer);
  }, [list, index, current]);
}
