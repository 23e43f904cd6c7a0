import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Sheet } from "@/components/overlays/sheet";
import { Row } from "@/components/ui/row";
import { Bleed } from "@/components/ui/row-list";
import { Empty, Loading } from "@/components/ui/states";
import { useWiki } from "@/data/current-wiki";
import { readStoredWiki } from "@/data/offline/stored-replies";
import { shortPathText } from "@/features/search/hits";
import { links } from "@/navigation/links";

/** The rest are in the tree. */
const MOST_LISTED = 50;

/** The pages that were last read on this device, which stand in for Search while offline. */
export function RecentPagesSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation("page");
  const { wiki } = useWiki();
  const { data: pages } = useQuery({
    queryKey: [wiki.id, "recent pages"],
    queryFn: async () => (await readStoredWiki(wiki.id)).recentPages().slice(0, MOST_LISTED),
    gcTime: 0,
  });
  return (
    <Sheet title={t("recentlyRead")} onClose={onClose}>
      {!pages && <Loading />}
      {pages?.length === 0 && <Empty text={t("nothingRead")} />}
      <Bleed>
        {pages?.map(({ id, title, path }) => (
          <Row
            key={id}
            opens
            title={title}
            detail={path.length > 0 ? shortPathText(path) : null}
            onPress={() => {
              onClose();
              router.push(links.page(wiki.id, id));
            }}
          />
        ))}
      </Bleed>
    </Sheet>
  );
}
