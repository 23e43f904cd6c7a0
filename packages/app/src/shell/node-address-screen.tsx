import { isUuid } from "@aiwiki/protocol/addresses";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { useQuery } from "@tanstack/react-query";
import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/ui/screen";
import { QueryState } from "@/components/ui/states";
import { isGone } from "@/data/failure";
import { readOrRecall } from "@/data/offline/read-through";
import { recallLocation } from "@/data/offline/recall";
import { queryKeyOf } from "@/data/query-client";
import { links } from "@/navigation/links";
import { NotFoundScreen } from "./not-found-screen";

/** A node's permanent address names no wiki, so this finds it and opens the Page there. */
export function NodeAddressScreen(): ReactNode {
  const { t } = useTranslation("screens");
  const { id: given, "#": anchor } = useLocalSearchParams<{ id: string; "#"?: string }>();
  const id = given.toLowerCase();
  const query = useQuery({
    enabled: isUuid(id),
    queryKey: queryKeyOf(endpoints.locateNode, { node_id: id }),
    queryFn: ({ signal }) =>
      readOrRecall(endpoints.locateNode, { node_id: id }, signal, () => recallLocation(id)),
  });
  if (!isUuid(id) || isGone(query.error)) return <NotFoundScreen />;
  if (query.data) return <Redirect href={links.page(query.data.wiki_id, id, { anchor })} />;
  return (
    <Screen title={t("opening")} back={links.wikis()}>
      <QueryState query={query} />
    </Screen>
  );
}
