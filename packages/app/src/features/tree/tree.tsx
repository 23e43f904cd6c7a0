import { router } from "expo-router";
import { type ReactNode, useCallback, useEffect, useRef } from "react";
import { EvenList } from "@/components/ui/even-list";
import type { MenuItem } from "@/components/ui/menu";
import { QueryState } from "@/components/ui/states";
import { showFailure } from "@/components/ui/toast-store";
import { useWiki } from "@/data/current-wiki";
import { isGone } from "@/data/failure";
import { size } from "@/styles/theme";
import { useWide } from "@/styles/use-wide";
import { FirstSteps } from "./first-steps";
import { MovingRow } from "./moving-row";
import { NodeRow } from "./node-row";
import { rememberRows } from "./row-motion";
import type { TreeRow } from "./rows";
import { toggleNode, useTreeState } from "./tree-state";
import { useTimesMoved } from "./use-times-moved";
import { useTreeRows } from "./use-tree-rows";

function idOf(row: TreeRow): string {
  return row.node.id;
}

interface Props {
  /** False while another screen covers the tree, which then stops refreshing. */
  inFront: boolean;
  refresh: { pending: boolean; run: () => void };
  /** The items of a row's menu. */
  itemsFor: (node: TreeRow["node"]) => MenuItem[];
}

export function Tree({ inFront, refresh, itemsFor }: Props): ReactNode {
  const { wiki } = useWiki();
  const wide = useWide();
  const { rows, reads } = useTreeRows(inFront);
  const current = useTreeState((state) => state.current);
  const timesMoved = useTimesMoved(rows, current);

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
    <EvenList
      testID="tree"
      items={rows}
      keyOf={idOf}
      rowHeight={wide ? size.pointer : size.touch}
      reveal={inFront ? current : null}
      revealRound={timesMoved}
      refresh={refresh}
      footer={!wide && rows[0]?.state === "leaf" ? <FirstSteps /> : null}
      renderRow={(item, index) => (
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
  );
}
