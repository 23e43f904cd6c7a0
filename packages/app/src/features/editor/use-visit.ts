import { useIsFocused, useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect, useState } from "react";

interface Visit {
  /** The page that the address names. */
  nodeId: string;
  /** Changes whenever the editor has to open afresh. */
  count: number;
  /** Points the address at another page, and leaves the editor open, with its caret. */
  moveTo: (nodeId: string) => void;
}

/** One stay in the editor. Each return is a new one, as another editor may have covered it meanwhile. */
export function useVisit(): Visit {
  const { nodeId } = useLocalSearchParams<{ nodeId: string }>();
  const navigation = useNavigation<{ setParams: (params: { nodeId: string }) => void }>();
  const focused = useIsFocused();
  const [visit, setVisit] = useState({ focused, count: 0, nodeIds: [nodeId] });
  if ((focused && !visit.focused) || !visit.nodeIds.includes(nodeId)) {
    setVisit({ focused, count: visit.count + 1, nodeIds: [nodeId] });
  } else if (focused !== visit.focused) setVisit({ ...visit, focused });

  function moveTo(otherId: string): void {
    setVisit((now) => ({ ...now, nodeIds: [...now.nodeIds, otherId] }));
  }

  // Only after the visit knows the page, or the new address would count as another visit.
  const movedTo = visit.nodeIds.slice(1).at(-1);
  useEffect(() => {
    if (movedTo) navigation.setParams({ nodeId: movedTo });
  }, [movedTo, navigation]);

  return { nodeId, count: visit.count, moveTo };
}
