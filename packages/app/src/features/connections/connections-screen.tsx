import { endpoints } from "@aiwiki/protocol/endpoints";
import type { Connection } from "@aiwiki/protocol/wikis";
import { useIsFocused } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Card } from "@/components/ui/card";
import { CopyBlock } from "@/components/ui/copy-block";
import { MainButton } from "@/components/ui/main-button";
import { QueryState } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useWiki } from "@/data/current-wiki";
import { useOnline } from "@/data/online";
import { useRead } from "@/data/queries";
import { OwnerScreen } from "@/features/wikis/owner-screen";
import { space } from "@/styles/theme";
import { ConnectionRow } from "./connection-row";
import { type NewConnection, NewConnectionSheet } from "./new-connection-sheet";
import { SetupGuide } from "./setup-guide";

// An agent's reads change no revision, yet its first call is how the owner sees that setup worked.
const REFRESH_MS = 3000;

export function ConnectionsScreen(): ReactNode {
  const { t } = useTranslation("screens");
  return (
    <OwnerScreen title={t("connections")}>
      <Connections />
    </OwnerScreen>
  );
}

function Connections(): ReactNode {
  const { t } = useTranslation("connections");
  const { wiki } = useWiki();
  const online = useOnline();
  const [creating, setCreating] = useState(false);
  const [created, setCreated] = useState<NewConnection | null>(null);
  const query = useRead(
    endpoints.listConnections,
    { wiki_id: wiki.id },
    { subscribed: useIsFocused(), pollMs: REFRESH_MS },
  );
  if (!query.data) return <QueryState query={query} />;

  const { connections } = query.data;
  const active = connections.filter(({ revoked_at }) => revoked_at === null);
  const revoked = connections.filter(({ revoked_at }) => revoked_at !== null);
  // On the screen and not in a sheet, where a stray tap beside it would lose the token for good.
  if (created && !revoked.some(({ id }) => id === created.id)) {
    return (
      <>
        <View style={styles.token}>
          <Text kind="heading" role="heading" aria-level={2}>
            {t("tokenFor", { name: created.name })}
          </Text>
          <Text kind="small" tone="quiet">
            {t("shownOnce")}
          </Text>
          <CopyBlock text={created.token} copyLabel={t("copyToken")} />
        </View>
        <SetupGuide token={created.token} />
        <ConnectionCard connections={active.filter(({ id }) => id === created.id)} />
        <MainButton label={t("done")} onPress={() => setCreated(null)} />
      </>
    );
  }
  return (
    <>
      {active.length === 0 && <Text tone="quiet">{t("empty")}</Text>}
      <ConnectionCard label={t("active")} connections={active} />
      <MainButton
        icon={Plus}
        label={t("new")}
        disabled={!online}
        onPress={() => setCreating(true)}
      />
      <SetupGuide />
      <ConnectionCard label={t("revoked")} connections={revoked} />
      {creating && (
        <NewConnectionSheet
          onClose={() => setCreating(false)}
          onCreated={(connection) => {
            setCreating(false);
            setCreated(connection);
          }}
        />
      )}
    </>
  );
}

function ConnectionCard(props: { label?: string; connections: Connection[] }): ReactNode {
  if (props.connections.length === 0) return null;
  return (
    <Card label={props.label}>
      {props.connections.map((connection) => (
        <ConnectionRow key={connection.id} connection={connection} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ token: { gap: space.sm } });
