import { endpoints } from "@aiwiki/protocol/endpoints";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWiki } from "@/data/current-wiki";
import { api, useSession } from "@/data/session";
import { DraftsToRemove } from "@/features/drafts/drafts-to-remove";
import { useDeparture } from "@/features/wikis/departure";
import { MemberConfirmation } from "./member-confirmation";

export function LeaveConfirmation({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation("members");
  const { wiki } = useWiki();
  const user_id = useSession((state) => state.account?.user.id ?? "");
  const leaving = useDeparture(
    () => api().call(endpoints.removeMember, { wiki_id: wiki.id, user_id }),
    t("left", { title: wiki.title }),
  );
  return (
    <MemberConfirmation
      member={{ user_id, role: wiki.role }}
      title={t("leaveTitle", { title: wiki.title })}
      message={t("leaveMessage")}
      confirmLabel={t("leave")}
      pending={leaving.pending}
      onConfirm={leaving.run}
      onClose={onClose}
    >
      <DraftsToRemove wikiId={wiki.id} />
    </MemberConfirmation>
  );
}
