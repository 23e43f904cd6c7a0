import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen } from "@/components/ui/screen";
import { Empty } from "@/components/ui/states";
import { useWiki } from "@/data/current-wiki";
import { links } from "@/navigation/links";

/** A screen of the wiki that only its owners may use. Its body is not mounted for anyone else. */
export function OwnerScreen({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation("wikis");
  const { wiki, isOwner } = useWiki();
  return (
    <FormScreen title={title} back={links.tree(wiki.id)}>
      {isOwner ? children : <Empty text={t("ownersOnly")} />}
    </FormScreen>
  );
}
