import type { Credential } from "@aiwiki/protocol/review";
import KeyRound from "lucide-react-native/icons/key-round";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { Box } from "@/components/ui/bare";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useWiki } from "@/data/current-wiki";
import { useOnline } from "@/data/online";
import { askToErase } from "@/features/erase/erase-host";
import { space } from "@/styles/theme";

export function CredentialNotice({ text }: Credential): ReactNode {
  const { t } = useTranslation(["review", "erase"]);
  const { isOwner } = useWiki();
  const disabled = !useOnline();
  return (
    <Box style={styles.notice}>
      <Icon icon={KeyRound} size={14} tone="danger" />
      <Box style={styles.texts}>
        <Text kind="label">{t(isOwner ? "credential" : "credentialAskOwner")}</Text>
        <Text kind="mono" tone="quiet" numberOfLines={1}>
          {text}
        </Text>
      </Box>
      {isOwner && (
        <Button
          compact
          kind="outline"
          label={t("erase:erase")}
          disabled={disabled}
          onPress={() => askToErase(text)}
        />
      )}
    </Box>
  );
}

const styles = StyleSheet.create((theme) => ({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    padding: space.sm,
    paddingLeft: space.md,
    borderTopWidth: 1,
    borderColor: theme.colors.border,
  },
  texts: { flex: 1, minWidth: 0 },
}));
