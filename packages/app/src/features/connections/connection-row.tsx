import type { Connection } from "@aiwiki/protocol/wikis";
import Bot from "lucide-react-native/icons/bot";
import BotOff from "lucide-react-native/icons/bot-off";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { useRelativeTime } from "@/components/ui/relative-time";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useOnline } from "@/data/online";
import { RevokeConfirmation } from "./revoke-confirmation";

export function ConnectionRow({ connection }: { connection: Connection }): ReactNode {
  const { t } = useTranslation("connections");
  const online = useOnline();
  const { name, scope, created_at, created_by, last_used_at, revoked_at } = connection;
  const when = useRelativeTime(revoked_at ?? last_used_at ?? created_at);
  const [asking, setAsking] = useState(false);
  function withMaker(state: string): ReactNode {
    const lines = created_by ? [state, t("madeBy", { name: created_by.display_name })] : [state];
    return lines.map((line) => (
      <Text key={line} kind="small" tone="quiet">
        {line}
      </Text>
    ));
  }
  if (revoked_at !== null) {
    return <Row icon={BotOff} title={name} detail={withMaker(t("revokedAt", { when }))} />;
  }
  const use = last_used_at === null ? t("neverUsed") : t("lastUsed", { when });
  return (
    <>
      <Row
        icon={Bot}
        title={name}
        detail={withMaker(`${t(`scope.${scope}`)} · ${use}`)}
        action={
          <Button
            compact
            kind="outline"
            label={t("revoke")}
            aria-label={t("revokeNamed", { name })}
            disabled={!online}
            onPress={() => setAsking(true)}
          />
        }
      />
      {asking && <RevokeConfirmation connection={connection} onClose={() => setAsking(false)} />}
    </>
  );
}
