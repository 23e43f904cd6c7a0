import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { useWiki } from "@/data/current-wiki";
import { useOnline } from "@/data/online";
import { type Restoration, RestoreConfirmation, revival } from "./restore-confirmation";

interface Props {
  node: Restoration["node"];
  /** False on a screen that has a Restore button of its own. */
  restorable?: boolean;
}

/** Says that a node is deleted, and lets an owner bring it back. Draws nothing for a live one. */
export function DeletedBanner({ node, restorable = true }: Props): ReactNode {
  const { t } = useTranslation("history");
  const { isOwner } = useWiki();
  const online = useOnline();
  const [asked, setAsked] = useState<Restoration | null>(null);
  return (
    <>
      {node.deleted && (
        <Banner
          edgeToEdge
          icon={Trash}
          title={t("isDeleted")}
          detail={isOwner ? undefined : t("askOwner")}
          action={
            isOwner &&
            restorable && (
              <Button
                compact
                kind="outline"
                label={t("restore")}
                disabled={!online}
                onPress={() => setAsked(revival(node))}
              />
            )
          }
        />
      )}
      {asked && <RestoreConfirmation {...asked} onClose={() => setAsked(null)} />}
    </>
  );
}
