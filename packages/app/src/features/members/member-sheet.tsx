import { endpoints } from "@aiwiki/protocol/endpoints";
import type { Member, Role } from "@aiwiki/protocol/wikis";
import UserMinus from "lucide-react-native/icons/user-minus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "@/actions/use-action";
import { useWhileOpen } from "@/actions/use-while-open";
import { FormSheet } from "@/components/overlays/form-sheet";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { useWiki } from "@/data/current-wiki";
import { api } from "@/data/session";
import { LeaveConfirmation } from "./leave-confirmation";
import { DemotionConfirmation, RemovalConfirmation } from "./member-questions";
import { RoleChoices } from "./role-choices";

interface Props {
  /** As the server has them now. */
  member: Member;
  isMe: boolean;
  isLastOwner: boolean;
  onClose: () => void;
}

export function MemberSheet({ member, isMe, isLastOwner, onClose }: Props): ReactNode {
  const { t } = useTranslation(["members", "common", "errors"]);
  const { wiki } = useWiki();
  const whileOpen = useWhileOpen();
  // Until the person chooses a role, the sheet follows the server and has nothing to send.
  const [chosen, setChosen] = useState<Role>();
  const [asking, setAsking] = useState<"removal" | "demotion" | null>(null);
  const role = chosen ?? member.role;
  const demotes = member.role === "owner" && role !== "owner";
  const who = { wiki_id: wiki.id, user_id: member.user_id };

  const finish = (): void => whileOpen(onClose);
  const saving = useAction(
    (newRole: Role) => api().call(endpoints.updateMember, { ...who, role: newRole }),
    { onSuccess: finish, retry: submit },
  );

  function submit(): void {
    if (chosen === undefined) onClose();
    else if (!demotes) saving.run(chosen);
    else if (!isLastOwner) setAsking("demotion");
  }

  const question = { member, onDone: finish, onClose: () => setAsking(null) };
  if (asking === "removal" && isMe) return <LeaveConfirmation onClose={question.onClose} />;
  if (asking === "removal") return <RemovalConfirmation {...question} />;
  if (asking === "demotion") return <DemotionConfirmation {...question} role={role} />;
  return (
    <FormSheet
      title={member.display_name}
      submitLabel={t("common:save")}
      pending={saving.pending}
      onSubmit={submit}
      onClose={onClose}
    >
      {demotes && isLastOwner && <Banner title={t("errors:last_owner")} />}
      <RoleChoices value={role} onChange={setChosen} />
      <Card>
        <Row
          icon={UserMinus}
          title={t(isMe ? "leave" : "remove")}
          onPress={() => setAsking("removal")}
        />
      </Card>
    </FormSheet>
  );
}
