import { titleSchema } from "@aiwiki/protocol/nodes";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWhileOpen } from "@/actions/use-while-open";
import { useWiki } from "@/data/current-wiki";
import { api } from "@/data/session";
import type { NodeSheetProps } from "./target";
import { TitleSheet } from "./title-sheet";
import { useLiveNode } from "./use-live-node";
import { conflictOf, type NodeText, readNodeText, writeNode } from "./write-node";

export function RenameSheet({ node, onClose }: NodeSheetProps): ReactNode {
  const { t } = useTranslation("nodeActions");
  const { wiki } = useWiki();
  const whileOpen = useWhileOpen();
  const { live, gone } = useLiveNode(node);
  // The title that the person means to replace: the one that they typed over, or were told of.
  const [seen, setSeen] = useState<{ title: string; version: number; told?: true }>();
  const base = seen ?? live;

  /** Gives the page as it is now, where someone has renamed it after a try whose reply was lost. */
  async function rename(
    title: string,
    requestId: string,
    unconfirmed: readonly string[],
  ): Promise<NodeText | null> {
    await writeNode(api(), {
      wikiId: wiki.id,
      requestId,
      operation: { op: "rename", node_id: node.id, expected_version: base.version, title },
      holdsOn: (current) =>
        [base.title, ...unconfirmed].some((own) => titleSchema.parse(own) === current.title),
    });
    if (unconfirmed.length === 0) return null;
    const current = await readNodeText(api(), wiki.id, node.id);
    // Not thrown: the request id is spent, and only a try that ends well makes way for a new one.
    return current.title === titleSchema.parse(title) ? null : current;
  }

  const tell = (current: NodeText): void => setSeen({ ...current, told: true });

  return (
    <TitleSheet
      heading={t("renameHeading")}
      submitLabel={t("rename")}
      present={live.title}
      hint={t("renameHint")}
      refusal={gone ?? (seen?.told && t("renamedMeanwhile", { title: seen.title }))}
      save={rename}
      onType={() => setSeen(base)}
      onSuccess={(renamed) => (renamed ? tell(renamed) : whileOpen(onClose))}
      onError={(error) => {
        const current = conflictOf(error);
        if (current) tell(current);
        return current !== undefined;
      }}
      onClose={onClose}
    />
  );
}
