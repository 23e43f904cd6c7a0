import { endpoints } from "@aiwiki/protocol/endpoints";
import type { Outcome } from "@aiwiki/protocol/operations";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWhileOpen } from "@/actions/use-while-open";
import { useWiki } from "@/data/current-wiki";
import { api } from "@/data/session";
import { newRequestId } from "@/device/request-id";
import { links } from "@/navigation/links";
import type { NodeSheetProps } from "./target";
import { TitleSheet } from "./title-sheet";
import { useLiveNode } from "./use-live-node";
import { writeNode } from "./write-node";

/** Adds a subpage, and opens Edit source on it. */
export function AddSheet({ node, onClose }: NodeSheetProps): ReactNode {
  const { t } = useTranslation("nodeActions");
  const { wiki } = useWiki();
  const whileOpen = useWhileOpen();
  const { live, gone } = useLiveNode(node);

  async function add(title: string, request_id: string): Promise<Outcome> {
    const { nodes } = await api().call(endpoints.applyChange, {
      wiki_id: wiki.id,
      operations: [{ op: "add", title, parent_id: node.id }],
      request_id,
    });
    if (!nodes[0]) throw new Error("The reply to an add names no node.");
    return nodes[0];
  }

  async function retitle(added: Outcome, title: string): Promise<Outcome> {
    await writeNode(api(), {
      wikiId: wiki.id,
      requestId: newRequestId(),
      operation: { op: "rename", node_id: added.id, expected_version: added.version, title },
      holdsOn: () => true,
    });
    return added;
  }

  return (
    <TitleSheet
      heading={t("addPage")}
      submitLabel={t("add")}
      hint={t("addHint", { title: live.title })}
      refusal={gone}
      save={add}
      amend={retitle}
      onSuccess={(added) =>
        whileOpen(() => {
          onClose();
          // The page lies under the editor, so that saving or leaving ends on it.
          router.push(links.page(wiki.id, added.id));
          router.push(links.editSource(wiki.id, added.id));
        })
      }
      onClose={onClose}
    />
  );
}
