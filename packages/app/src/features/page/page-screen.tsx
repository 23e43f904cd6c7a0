import type { Section } from "@aiwiki/protocol/nodes";
import { useLocalSearchParams } from "expo-router";
import { memo, type ReactNode, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Menu, MenuItem } from "@/components/ui/menu";
import { Screen } from "@/components/ui/screen";
import { QueryState } from "@/components/ui/states";
import { useWiki } from "@/data/current-wiki";
import { failureCode, isGone } from "@/data/failure";
import { useNodeActions } from "@/features/node-actions/use-node-actions";
import { links, type PageEntry } from "@/navigation/links";
import { useWide } from "@/styles/use-wide";
import { Article } from "./article";
import { WithFilesAndDrawings } from "./files-and-drawings";
import { DeletedToolbar, PageToolbar } from "./page-toolbar";
import { type PageRead, usePage } from "./use-page";
import { itemsBeyond, usePageActions } from "./use-page-actions";

export function PageScreen(): ReactNode {
  const {
    nodeId,
    find,
    near,
    "#": anchor,
  } = useLocalSearchParams<{ nodeId: string; find?: string; near?: string; "#"?: string }>();
  return <PageView key={nodeId} nodeId={nodeId} find={find} near={near} anchor={anchor} />;
}

interface Props extends PageEntry {
  nodeId: string;
  /** The page stands in for the Tree beside the sidebar, with nothing to go back to. */
  home?: boolean;
}

export function PageView(props: Props): ReactNode {
  return <DrawnPage {...props} {...usePage(props.nodeId)} />;
}

// Being covered or uncovered changes nothing here.
const DrawnPage = memo(function DrawnPage(props: Props & PageRead): ReactNode {
  const { nodeId, find = "", near = "", anchor = "", home = false, batches, query } = props;
  const { t } = useTranslation(["common", "screens"]);
  const { wiki } = useWiki();
  const wide = useWide();
  const [pastTitle, setPastTitle] = useState(false);
  const node = batches?.[0]?.node;
  const pageActions = usePageActions();
  const { itemsFor, sheets } = useNodeActions();
  const sectionMenu = useCallback(
    (section: Section): Menu => {
      function items(): MenuItem[] {
        const first = pageActions(section);
        return [...first, ...itemsBeyond(first, itemsFor(section))];
      }
      return { label: t("actionsFor", { name: section.title }), items };
    },
    [t, pageActions, itemsFor],
  );

  return (
    <Screen
      title={node?.title ?? t(isGone(query.error) ? "screens:notFound" : "screens:opening")}
      echoTitle={node ? pastTitle : query.isError}
      back={home && wide ? undefined : links.tree(wiki.id)}
      actions={
        node ? (
          <PageToolbar node={node} pageActions={pageActions} itemsFor={itemsFor} />
        ) : (
          failureCode(query.error) === "node_deleted" && <DeletedToolbar nodeId={nodeId} />
        )
      }
    >
      {batches && node ? (
        <WithFilesAndDrawings batches={batches}>
          <Article
            node={node}
            batches={batches}
            find={find}
            near={near}
            anchor={anchor}
            paging={query}
            sectionMenu={sectionMenu}
            onPastTitle={setPastTitle}
          />
        </WithFilesAndDrawings>
      ) : (
        <QueryState query={query} />
      )}
      {sheets}
    </Screen>
  );
});
