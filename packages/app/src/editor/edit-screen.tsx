import { endpoints } from "@aiwiki/protocol/endpoints";
import { useIsFocused, useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../components/ui/screen";
import { Empty, Loading, QueryState } from "../components/ui/states";
import { useWiki } from "../data/current-wiki";
import { failureCode } from "../data/failure";
import { useRead } from "../data/queries";
import { links } from "../shell/links";
import { type Draft, startDraft } from "./draft";
import { Editor } from "./editor";
import { useStoredDrafts } from "./use-drafts";

export function EditScreen(): ReactNode {
  const { nodeId } = useLocalSearchParams<{ nodeId: string }>();
  const focused = useIsFocused();
  // It opens afresh at each return: another editor of this node may have covered it meanwhile.
  const [visit, setVisit] = useState({ focused, count: 0 });
  if (visit.focused !== focused) setVisit({ focused, count: visit.count + Number(focused) });
  return <Opening key={`${nodeId} ${visit.count}`} nodeId={nodeId} />;
}

/** Starts from the stored draft, or else from the node as the server has it now. */
function Opening({ nodeId }: { nodeId: string }): ReactNode {
  const { t } = useTranslation(["editor", "page"]);
  const { wiki, canEdit } = useWiki();
  const store = useStoredDrafts();
  const query = useRead(endpoints.readNode, { wiki_id: wiki.id, node_id: nodeId });
  const [initial, setInitial] = useState<Draft | null>();
  useEffect(() => void store.read(nodeId).then(setInitial), [store, nodeId]);

  const node = query.isFetchedAfterMount && query.isSuccess ? query.data : undefined;
  if (initial === null && node) setInitial(startDraft(node));

  if (canEdit && initial) {
    const deleted = failureCode(query.error) === "node_deleted";
    return <Editor nodeId={nodeId} initial={initial} live={node} deleted={deleted} />;
  }
  const waiting = initial === undefined ? <Loading /> : <QueryState query={query} />;
  return (
    <Screen title={t("page:editSource")} back={links.page(wiki.id, nodeId)}>
      {canEdit ? waiting : <Empty text={t("readOnly")} />}
    </Screen>
  );
}
