import { endpoints } from "@aiwiki/protocol/endpoints";
import type { Member } from "@aiwiki/protocol/wikis";
import Bot from "lucide-react-native/icons/bot";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Confirmation } from "@/components/overlays/confirmation";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { QueryState } from "@/components/ui/states";
import { useWiki } from "@/data/current-wiki";
import { useRead } from "@/data/queries";
import { ConnectionRow } from "@/features/connections/connection-row";
import { isOnlyOwner } from "./only-owner";

interface Props extends ComponentProps<typeof Confirmation> {
  member: Pick<Member, "user_id" | "role">;
}

/** Asks before a member goes or stops being an owner. For an owner, it shows what ends with that. */
export function MemberConfirmation({ member, children, ...question }: Props): ReactNode {
  const { t } = useTranslation(["members", "errors"]);
  const { wiki, isOwner } = useWiki();
  const enabled = isOwner && member.role === "owner";
  const members = useRead(endpoints.listMembers, { wiki_id: wiki.id }, { enabled });
  const connections = useRead(endpoints.listConnections, { wiki_id: wiki.id }, { enabled });
  const isLast = enabled && isOnlyOwner(members.data?.members ?? [], member.user_id);
  // A list from an earlier visit could leave a connection out.
  const listed = connections.isFetchedAfterMount && !connections.isError && connections.data;

  function consequences(): ReactNode {
    if (isLast) return <Banner title={t("errors:last_owner")} />;
    if (!listed) return <QueryState query={connections} />;
    const live = listed.connections.filter(({ revoked_at }) => revoked_at === null);
    const ending = live.filter(({ created_by }) => created_by?.user_id === member.user_id);
    const unattributed = live.filter(({ created_by }) => created_by === null);
    return (
      <>
        {ending.length > 0 && (
          <Card label={t("ending")} footer={t("endingDetail")}>
            {ending.map(({ id, name }) => (
              <Row key={id} icon={Bot} title={name} />
            ))}
          </Card>
        )}
        {unattributed.length > 0 && (
          <Card label={t("unattributed")} footer={t("unattributedDetail")}>
            {unattributed.map((connection) => (
              <ConnectionRow key={connection.id} connection={connection} />
            ))}
          </Card>
        )}
      </>
    );
  }

  return (
    <Confirmation destructive {...question} disabled={enabled && (isLast || !listed)}>
      {enabled && consequences()}
      {children}
    </Confirmation>
  );
}
