import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { CopyBlock } from "@/components/ui/copy-block";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useWiki } from "@/data/current-wiki";
import { isPrivate } from "@/features/account/server-address";
import { size, space } from "@/styles/theme";
import { type Setup, setupByClient } from "./setup-text";

const STAND_IN = "YOUR_TOKEN";
const OAUTH_CLIENTS = ["claude.ai", "ChatGPT"];

/** How to point each client at this wiki. With a token just made, the text is ready to paste. */
export function SetupGuide({ token }: { token?: string }): ReactNode {
  const { t } = useTranslation("connections");
  const { wiki } = useWiki();
  const [client, setClient] = useState("Claude Code");
  const url = `${wiki.origin}/mcp`;
  const setups = setupByClient({ url, slug: wiki.slug, token: token ?? STAND_IN });
  const setup = setups.get(client);
  return (
    <View style={styles.guide}>
      <Text kind="label" tone="quiet" role="heading" aria-level={2}>
        {t("setup")}
      </Text>
      <View role="radiogroup" aria-label={t("setup")} style={styles.clients}>
        {[...setups.keys(), ...OAUTH_CLIENTS].map((name) => (
          <Touchable
            key={name}
            role="radio"
            aria-checked={name === client}
            selected={name === client}
            onPress={() => setClient(name)}
            style={styles.client}
          >
            <Text kind="label" tone={name === client ? "text" : "quiet"}>
              {name}
            </Text>
          </Touchable>
        ))}
      </View>
      {setup ? (
        <>
          <SetupText key={client} setup={setup} />
          <Text kind="small" tone="quiet">
            {token === undefined ? t("standIn", { word: STAND_IN }) : t("keepSecret")}
          </Text>
        </>
      ) : (
        <View style={styles.step}>
          <Text kind="small">{t("oauth", { client })}</Text>
          <CopyBlock text={url} copyLabel={t("copyAddress")} />
          {(isPrivate(url) || url.startsWith("http:")) && (
            <Banner title={t("needsPublic", { client })} detail={t("needsPublicDetail")} />
          )}
        </View>
      )}
    </View>
  );
}

function SetupText({ setup }: { setup: Setup }): ReactNode {
  const { t } = useTranslation("connections");
  const [isByHand, setByHand] = useState(false);
  const { file, text } = (isByHand && setup.byHand) || setup;
  return (
    <View style={styles.step}>
      <Text kind="small">
        {file ? t(isByHand ? "putInFile" : "addToFile", { file }) : t("runInTerminal")}
      </Text>
      <CopyBlock text={text} copyLabel={t(file ? "copySettings" : "copyCommand")} />
      {setup.byHand && (
        <View style={styles.otherWay}>
          <Button
            compact
            kind="outline"
            label={t(isByHand ? "showCommand" : "showFile")}
            onPress={() => setByHand(!isByHand)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { gap: space.sm },
  clients: { flexDirection: "row", flexWrap: "wrap", columnGap: 2 },
  client: {
    minHeight: { phone: size.touch, wide: size.pointer },
    justifyContent: "center",
    paddingHorizontal: space.md,
  },
  otherWay: { alignItems: "flex-start" },
  step: { gap: space.sm, marginTop: space.sm },
});
