import Copy from "lucide-react-native/icons/copy";
import ExternalLink from "lucide-react-native/icons/external-link";
import Globe from "lucide-react-native/icons/globe";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { Sheet } from "@/components/overlays/sheet";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { openOutside } from "@/components/ui/text-link";
import { Touchable } from "@/components/ui/touchable";
import { useWiki } from "@/data/current-wiki";
import { size, space } from "@/styles/theme";
import { copyPublicAddress, publicAddress } from "./public-address";

export function PublicAddressRow(): ReactNode {
  const { t } = useTranslation("wikis");
  const { wiki } = useWiki();
  return (
    <Row
      icon={Globe}
      title={t("publicAddress")}
      detail={publicAddress(wiki)}
      action={
        <>
          <IconButton
            icon={ExternalLink}
            label={t("openPublicAddress")}
            onPress={() => openOutside(publicAddress(wiki))}
          />
          <IconButton
            icon={Copy}
            label={t("copyPublicAddress")}
            onPress={() => copyPublicAddress(wiki)}
          />
        </>
      }
    />
  );
}

/** Tells every member that the wiki is public, and opens its address. */
export function PublicBadge(): ReactNode {
  const { t } = useTranslation("wikis");
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={t("publicWiki")} onPress={() => setOpen(true)} style={styles.target}>
        <Badge icon={Globe} label={t("visibility.public")} />
      </Touchable>
      {open && (
        <Sheet title={t("publicWiki")} onClose={() => setOpen(false)}>
          <Text tone="quiet">{t("publicExtent")}</Text>
          <Card>
            <PublicAddressRow />
          </Card>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: { phone: size.touch, wide: size.pointer },
    justifyContent: "center",
    paddingHorizontal: space.xs,
  },
});
