import { endpoints } from "@aiwiki/protocol/endpoints";
import type { Member, Role } from "@aiwiki/protocol/wikis";
import { router } from "expo-router";
import UserMinus from "lucide-react-native/icons/user-minus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../components/ui/banner";
import { Card } from "../components/ui/card";
import { Confirmation } from "../components/ui/confirmation";
import { FormSheet } from "../components/ui/form-sheet";
import { Row } from "../components/ui/row";
import { useWiki } from "../data/current-wiki";
import { failureCode } from "../data/failure";
import { api } from "../data/session";
import { useAction } from "../data/use-action";
import { links } from "../shell/links";
import { RoleChoices } from "./role-choices";

interface Props {
  member: Member;
  isMe: boolean;
  onClose: () => void;
}

export function MemberSheet({ member, isMe, onClose }: Props): ReactNode {
  const { t } = useTranslation(["members", "common", "errors"]);
  const { wiki } = useWiki();
  const [role, setRole] = useState(member.role);
  const [asking, setAsking] = useState(false);
  const [isLastOwner, setLastOwner] = useState(false);
  const who = { wiki_id: wiki.id, user_id: member.user_id };

  function onError(error: unknown): boolean {
    if (failureCode(error) !== "last_owner") return false;
    setAsking(false);
    setLastOwner(true);
    return true;
  }
  const saving = useAction(
    (chosen: Role) => api().call(endpoints.updateMember, { ...who, role: chosen }),
    { onSuccess: onClose, onError },
  );
  const removal = useAction(() => api().call(endpoints.removeMember, who), {
    onSuccess() {
      onClose();
      if (isMe) router.dismissTo(links.wikis());
    },
    onError,
  });
  return (
    <FormSheet
      title={member.display_name}
      submitLabel={t("common:save")}
      pending={saving.pending}
      onSubmit={() => saving.run(role)}
      onClose={onClose}
    >
      {isLastOwner && <Banner title={t("errors:last_owner")} />}
      <RoleChoices value={role} onChange={setRole} />
      <Card>
        <Row
          icon={UserMinus}
          title={t(isMe ? "leave" : "remove")}
          onPress={() => setAsking(true)}
        />
      </Card>
      {asking && (
        <Confirmation
          destructive
          title={
            isMe
              ? t("leaveTitle", { title: wiki.title })
              : t("removeTitle", { name: member.display_name })
          }
          message={t(isMe ? "leaveMessage" : "removeMessage")}
          confirmLabel={t(isMe ? "leave" : "removeConfirm")}
          pending={removal.pending}
          onConfirm={removal.run}
          onClose={() => setAsking(false)}
        />
      )}
    </FormSheet>
  );
}
