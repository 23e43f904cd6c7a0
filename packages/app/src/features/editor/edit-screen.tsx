import { endpoints } from "@aiwiki/protocol/endpoints";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/ui/screen";
import { Empty, Loading, QueryState } from "@/components/ui/states";
import { useWiki } from "@/data/current-wiki";
import { useRead } from "@/data/queries";
import { currentAccount } from "@/data/session";
import { startDraft } from "@/features/drafts/draft";
import { draftsOf } from "@/features/drafts/use-drafts";
import { links } from "@/navigation/links";
import { Editor } from "./editor";
import { putBack } from "./put-back";
import type { Start } from "./use-draft";
import { useVisit } from "./use-visit";

export function EditScreen(): ReactNode {
  const { t } = useTranslation("editor");
  const { canEdit } = useWiki();
  const { nodeId, count, moveTo } = useVisit();
  const [{ before, draft }] = useState(useLocalSearchParams<{ before?: string; draft?: string }>());
  if (canEdit && before && !draft && count === 0)
    return <OpeningOnConflict nodeId={nodeId} version={before} onAdded={moveTo} />;
  if (canEdit) return <Opening key={count} firstNodeId={nodeId} onAdded={moveTo} />;
  return (
    <NoEditor nodeId={nodeId}>
      <Empty text={t("readOnly")} />
    </NoEditor>
  );
}

interface OpeningProps {
  firstNodeId: string;
  onAdded: (nodeId: string) => void;
}

/** Starts from the draft that the address names, else the newest, else the node as it is now. */
function Opening({ firstNodeId, onAdded }: OpeningProps): ReactNode {
  const [nodeId] = useState(firstNodeId);
  const { wiki } = useWiki();
  const [account] = useState(currentAccount);
  const [named] = useState(useLocalSearchParams<{ draft?: string }>().draft);
  const query = useRead(endpoints.readNode, { wiki_id: wiki.id, node_id: nodeId });
  const [start, setStart] = useState<Start | null>();
  useEffect(() => {
    void draftsOf(account)
      .list(wiki.id, nodeId)
      .then((drafts) => {
        const resumed = drafts.find(({ slot }) => slot === named) ?? drafts[0];
        return setStart(resumed ? { draft: resumed.draft, resumed } : null);
      });
  }, [account, wiki.id, nodeId, named]);

  if (start === null && query.isFetchedAfterMount && query.isSuccess) {
    setStart({ draft: startDraft(query.data), resumed: null });
  }

  if (start) return <Editor nodeId={nodeId} start={start} onAdded={onAdded} />;
  return (
    <NoEditor nodeId={nodeId}>
      {start === undefined ? <Loading /> : <QueryState query={query} />}
    </NoEditor>
  );
}

/** For an edit that could not be undone: the draft has its old lines put back. */
function OpeningOnConflict(props: {
  nodeId: string;
  version: string;
  onAdded: (nodeId: string) => void;
}): ReactNode {
  const [{ nodeId, version }] = useState(props);
  const query = useRead(endpoints.readVersion, {
    wiki_id: useWiki().wiki.id,
    node_id: nodeId,
    version,
  });
  const [start, setStart] = useState<Start>();
  if (!start && query.data && query.isFetchedAfterMount) {
    const {
      snapshot_title,
      snapshot_body,
      snapshot_parent_id: parent_id,
      after,
      current,
    } = query.data;
    const title = snapshot_title === after.title ? current.title : snapshot_title;
    const body_md = putBack(snapshot_body, after.body_md, current.body_md);
    setStart({
      draft: { ...startDraft({ ...current, parent_id }), title, body_md },
      resumed: null,
      against: current,
    });
  }
  if (start) return <Editor nodeId={nodeId} start={start} onAdded={props.onAdded} />;
  return (
    <NoEditor nodeId={nodeId}>
      <QueryState query={query} />
    </NoEditor>
  );
}

function NoEditor({ nodeId, children }: { nodeId: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation("page");
  const { wiki } = useWiki();
  return (
    <Screen title={t("editSource")} back={links.page(wiki.id, nodeId)}>
      {children}
    </Screen>
  );
}
