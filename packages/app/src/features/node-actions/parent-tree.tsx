import { endpoints } from "@aiwiki/protocol/endpoints";
import type { NodeLabel } from "@aiwiki/protocol/nodes";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Badge } from "@/components/ui/badge";
import { EvenList } from "@/components/ui/even-list";
import { Icon } from "@/components/ui/icon";
import { Spinner } from "@/components/ui/spinner";
import { QueryState } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useWiki } from "@/data/current-wiki";
import { useRead } from "@/data/queries";
import type { TreeRow } from "@/features/tree/rows";
import { useOpenRows } from "@/features/tree/use-tree-rows";
import { size, space } from "@/styles/theme";
import type { Target } from "./target";

interface Props {
  node: Target;
  onPick: (parent: NodeLabel) => void;
}

/** The tree without the node and its descendants, opened down to where the node is. */
export function ParentTree({ node, onPick }: Props): ReactNode {
  const { wiki } = useWiki();
  const path = useRead(endpoints.readNode, { wiki_id: wiki.id, node_id: node.id }).data?.path ?? [];
  const [toggled, setToggled] = useState<Record<string, boolean>>({});
  const ids = [wiki.root_node_id, ...path.map(({ id }) => id), ...Object.keys(toggled)];
  // The node is never open, so its descendants have no rows.
  const { rows, reads } = useOpenRows(
    ids.filter((id) => toggled[id] ?? true),
    true,
  );
  const failed = [...reads.values()].find((read) => read?.isError && !read.data);
  const root = reads.get(wiki.root_node_id);
  if (failed) return <QueryState query={failed} />;
  if (rows.length === 0) return root && <QueryState query={root} />;
  return (
    <EvenList
      testID="parents"
      items={rows.filter((row) => row.node.id !== node.id)}
      keyOf={(row) => row.node.id}
      rowHeight={size.touch}
      reveal={node.parent_id}
      renderRow={(item) => (
        <ParentRow
          {...item}
          current={item.node.id === node.parent_id}
          onPick={onPick}
          onToggle={() => setToggled({ ...toggled, [item.node.id]: item.state === "closed" })}
        />
      )}
    />
  );
}

interface RowProps extends TreeRow, Pick<Props, "onPick"> {
  current: boolean;
  onToggle: () => void;
}

function ParentRow({ node, depth, state, current, onPick, onToggle }: RowProps): ReactNode {
  const { t } = useTranslation(["nodeActions", "tree"]);
  const { title } = node;
  const opens = node.child_count > (current ? 1 : 0);
  return (
    <View style={styles.row(Math.min(depth, 10))}>
      {opens ? (
        <Touchable
          aria-label={t(state === "closed" ? "tree:expand" : "tree:collapse", { title })}
          aria-expanded={state !== "closed"}
          onPress={onToggle}
          style={styles.toggle}
        >
          {state === "loading" ? (
            <Spinner />
          ) : (
            <Icon icon={state === "open" ? ChevronDown : ChevronRight} size={16} />
          )}
        </Touchable>
      ) : (
        <View style={styles.toggle} />
      )}
      <Touchable aria-label={title} onPress={() => onPick(node)} style={styles.choice}>
        <Text numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {current && <Badge label={t("current")} />}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: (depth: number) => ({ flexDirection: "row", paddingLeft: depth * space.md }),
  toggle: { width: size.touch, height: size.touch, alignItems: "center", justifyContent: "center" },
  choice: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingLeft: space.sm,
    paddingRight: space.md,
  },
  title: { flex: 1 },
});
