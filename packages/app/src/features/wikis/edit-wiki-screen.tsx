import { useNavigation } from "expo-router";
import Trash2 from "lucide-react-native/icons/trash-2";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWhileOpen } from "@/actions/use-while-open";
import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { useWiki } from "@/data/current-wiki";
import { useOnline } from "@/data/online";
import { goBack, links } from "@/navigation/links";
import { DeleteWikiConfirmation } from "./delete-wiki-confirmation";
import { OwnerScreen } from "./owner-screen";
import { announceSaved } from "./public-address";
import { PublicAddressRow } from "./public-badge";
import { useWikiForm } from "./use-wiki-form";
import { WikiFormBody } from "./wiki-form-body";

export function EditWikiScreen(): ReactNode {
  const { t } = useTranslation(["wikis", "screens"]);
  const { wiki } = useWiki();
  const online = useOnline();
  const navigation = useNavigation();
  const whileOpen = useWhileOpen();
  const [deleting, setDeleting] = useState(false);
  const form = useWikiForm((saved) => {
    // Whoever left during a slow save stays where they went.
    whileOpen(() => navigation.isFocused() && goBack(links.tree(wiki.id)));
    announceSaved(saved);
  }, wiki);

  return (
    <OwnerScreen title={t("screens:editWiki")}>
      <WikiFormBody form={form} />
      <Card>
        {wiki.visibility === "public" && <PublicAddressRow />}
        <Row
          icon={Trash2}
          title={t("delete")}
          detail={t("deleteDetail")}
          disabled={!online}
          onPress={() => setDeleting(true)}
        />
      </Card>
      {deleting && <DeleteWikiConfirmation onClose={() => setDeleting(false)} />}
    </OwnerScreen>
  );
}
