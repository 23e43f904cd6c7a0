import { endpoints } from "@aiwiki/protocol/endpoints";
import type { Member, Role } from "@aiwiki/protocol/wikis";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { removing } from "@/actions/attempts";
import { useAction } from "@/actions/use-action";
import { useWiki } from "@/data/current-wiki";
import { api } from "@/data/session";
import { MemberConfirmation } from "./member-confirmation";

// Each question owns its action, so that Cancel also takes down a failure's Retry.

interface Props {
  member: Member;
  onDone: () => void;
  onClose: () => void;
}

export function RemovalConfirmation({ member, onDone, onClose }: Props): ReactNode {
  const { t } = useTranslation("members");
  const who = { wiki_id: useWiki().wiki.id, user_id: member.user_id };
  const removal = useAction(
    removing(() => api().call(endpoints.removeMember, who)),
    { onSuccess: onDone },
  );
  return (
    <MemberConfirmation
      member={member}
      title={t("removeTitle", { name: member.display_name })}
      message={t("removeMessage")}
      confirmLabel={t("removeConfirm")}
      pending={removal.pending}
      onConfirm={removal.run}
      onClose={onClose}
    />
  );
}

export function DemotionConfirmation({
  member,
  role,
  onDone,
  onClose,
}: Props & { role: Role }): ReactNode {
  const { t } = useTranslation("members");
  const input = { wiki_id: useWiki().wiki.id, user_id: member.user_id, role };
  const demotion = useAction(() => api().call(endpoints.updateMember, input), {
    onSuccess: onDone,
  });
  return (
    <MemberConfirmation
      member={member}
      title={t("demoteTitle", { name: member.display_name, role: t(`role.${role}`) })}
      message={t("demoteMessage")}
      confirmLabel={t("demoteConfirm")}
      pending={demotion.pending}
      onConfirm={demotion.run}
      onClose={onClose}
    />
  );
}
