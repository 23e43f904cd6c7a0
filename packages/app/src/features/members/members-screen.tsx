import { endpoints } from "@aiwiki/protocol/endpoints";
import UserPlus from "lucide-react-native/icons/user-plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/card";
import { MainButton } from "@/components/ui/main-button";
import { Row } from "@/components/ui/row";
import { QueryState } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useWiki } from "@/data/current-wiki";
import { useOnline } from "@/data/online";
import { useRead } from "@/data/queries";
import { useSession } from "@/data/session";
import { OwnerScreen } from "@/features/wikis/owner-screen";
import { AddMemberSheet } from "./add-member-sheet";
import { MemberSheet } from "./member-sheet";
import { isOnlyOwner } from "./only-owner";

export function MembersScreen(): ReactNode {
  const { t } = useTranslation("screens");
  return (
    <OwnerScreen title={t("members")}>
      <Members />
    </OwnerScreen>
  );
}

function Members(): ReactNode {
  const { t } = useTranslation("members");
  const { wiki } = useWiki();
  const online = useOnline();
  const myId = useSession((state) => state.account?.user.id);
  const [adding, setAdding] = useState(false);
  const [openId, setOpenId] = useState<string | null>(null);
  const query = useRead(endpoints.listMembers, { wiki_id: wiki.id });
  if (!query.data) return <QueryState query={query} />;

  const { members } = query.data;
  const opened = members.find(({ user_id }) => user_id === openId);
  return (
    <>
      <Card label={t("count", { count: members.length })}>
        {members.map(({ user_id, display_name: name, handle, role }) => (
          <Row
            key={user_id}
            opens
            title={user_id === myId ? t("you", { name }) : name}
            detail={handle === name ? undefined : handle}
            trailing={
              <Text kind="small" tone="quiet">
                {t(`role.${role}`)}
              </Text>
            }
            disabled={!online}
            onPress={() => setOpenId(user_id)}
          />
        ))}
      </Card>
      <MainButton
        icon={UserPlus}
        label={t("add")}
        disabled={!online}
        onPress={() => setAdding(true)}
      />
      {adding && <AddMemberSheet onClose={() => setAdding(false)} />}
      {opened && (
        <MemberSheet
          member={opened}
          isMe={opened.user_id === myId}
          isLastOwner={isOnlyOwner(members, opened.user_id)}
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
}
