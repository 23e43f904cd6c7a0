import type { FindingGroup } from "@aiwiki/protocol/check";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { LIMITS } from "@aiwiki/protocol/limits";
import { useIsFocused } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ListHeading } from "@/components/ui/list-heading";
import { MoreButton, type Paging } from "@/components/ui/more-button";
import { useWiki } from "@/data/current-wiki";
import { usePagedRead } from "@/data/queries";
import { space } from "@/styles/theme";
import { FindingItem } from "./finding-item";

/** One kind's worst findings, until its whole list is asked for and takes their place. */
export function FindingList({ group }: { group: FindingGroup }): ReactNode {
  const { t } = useTranslation("check");
  const { wiki } = useWiki();
  const { kind } = group;
  const [isOpen, setOpen] = useState(false);
  const whole = usePagedRead(
    endpoints.checkWiki,
    { wiki_id: wiki.id, cursor: kind, limit: LIMITS.findings },
    { enabled: isOpen, staleTime: Infinity, subscribed: useIsFocused() },
  );
  const listed = whole.data?.pages.flatMap(({ groups }) => groups[0]?.findings ?? []);
  const opening: Paging = {
    hasNextPage: group.has_more,
    isFetching: whole.isFetching,
    isFetchingNextPage: whole.isFetching,
    isError: whole.isError,
    async fetchNextPage() {
      const result = await whole.refetch();
      setOpen(result.isSuccess);
      return result;
    },
  };
  return (
    <View style={styles.list}>
      <ListHeading text={t(`kinds.${kind}`, { total: group.count })} />
      {((isOpen && listed) || group.findings).map((finding) => (
        <FindingItem key={finding.cursor} kind={kind} finding={finding} />
      ))}
      <MoreButton paging={isOpen ? whole : opening} />
    </View>
  );
}

const styles = StyleSheet.create({ list: { marginTop: space.md } });
