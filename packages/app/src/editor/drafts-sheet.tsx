import type { NodeLabel } from "@aiwiki/protocol/nodes";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "../components/ui/row";
import { Bleed } from "../components/ui/row-list";
import { Sheet } from "../components/ui/sheet";
import { useWiki } from "../data/current-wiki";
import { links } from "../shell/links";

/** The way back to unsaved text, also where its page has been deleted. */
export function DraftsSheet({
  drafts,
  onClose,
}: {
  drafts: NodeLabel[];
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation("editor");
  const { wiki } = useWiki();
  return (
    <Sheet title={t("drafts")} onClose={onClose}>
      <Bleed>
        {drafts.map(({ id, title }) => (
          <Row
            key={id}
            opens
            title={title}
            onPress={() => {
              onClose();
              router.push(links.editSource(wiki.id, id));
            }}
          />
        ))}
      </Bleed>
    </Sheet>
  );
}
