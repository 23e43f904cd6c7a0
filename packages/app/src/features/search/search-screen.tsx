import { endpoints } from "@aiwiki/protocol/endpoints";
import { groupOf } from "@aiwiki/protocol/matching/hits";
import type { SearchHit, SearchResults } from "@aiwiki/protocol/search";
import { router, useFocusEffect, useIsFocused, useLocalSearchParams } from "expo-router";
import { Fragment, type ReactNode, useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Column } from "@/components/ui/column";
import { AboveKeyboard } from "@/components/ui/keyboard";
import { ListHeading } from "@/components/ui/list-heading";
import { RowList } from "@/components/ui/row-list";
import { Screen } from "@/components/ui/screen";
import { Spinner } from "@/components/ui/spinner";
import { Empty, QueryState } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useWiki } from "@/data/current-wiki";
import { useOnline } from "@/data/online";
import { useRead } from "@/data/queries";
import { api } from "@/data/session";
import { onShortcut } from "@/device/shortcut";
import { links } from "@/navigation/links";
import { space } from "@/styles/theme";
import { useWide } from "@/styles/use-wide";
import { HitRow } from "./hit-row";
import { matchedWords, shownPassage } from "./hits";
import { RecentQueries } from "./recent-queries";
import { SearchField } from "./search-field";
import { useChoice } from "./use-choice";
import { useEnter } from "./use-enter";
import { useSearch } from "./use-search";

export function SearchScreen(): ReactNode {
  const { t } = useTranslation(["search", "screens"]);
  const { wiki } = useWiki();
  const online = useOnline();
  const wide = useWide();
  const focused = useIsFocused();
  const { q = "" } = useLocalSearchParams<{ q?: string }>();
  const [text, setText] = useState(q);
  const { query, read, settled } = useSearch(text, focused);
  const recent = useRead(endpoints.listQueries, { wiki_id: wiki.id }, { subscribed: focused });
  const recentTexts = recent.data?.queries.map((past) => past.text) ?? [];
  const hits = read.data?.results ?? [];
  const choice = useChoice(query, query === null ? recentTexts.length : hits.length);

  const field = useRef<TextInput>(null);
  useFocusEffect(
    useCallback(() => {
      if (wide) field.current?.focus();
      return onShortcut("k", () => field.current?.focus());
    }, [wide]),
  );

  function remember(submitted: string): void {
    // The address keeps the query for a reload. Losing a recent query is not worth a toast.
    router.setParams({ q: submitted });
    api()
      .call(endpoints.saveQuery, { wiki_id: wiki.id, text: submitted })
      .then(
        () => recent.refetch(),
        () => undefined,
      );
  }

  function hrefOf(hit: SearchHit): string {
    return links.page(wiki.id, hit.id, {
      find: matchedWords(hit, query ?? ""),
      near: shownPassage(hit),
    });
  }

  function open(hit: SearchHit): void {
    if (query !== null) remember(query);
    router.push(hrefOf(hit));
  }

  const openChosen = useEnter({ query: focused ? query : null, settled }, () => {
    const hit = hits[choice.index];
    if (hit) open(hit);
    else if (query !== null) remember(query);
  });

  function submit(): void {
    if (query === null) setText(recentTexts[choice.index] ?? text);
    else if (choice.opensFirst || settled) openChosen();
    else remember(query);
  }

  function body(): ReactNode {
    if (!online) return <Empty text={t("offline")} />;
    if (query === null) {
      if (recent.isPending) return null;
      return <RecentQueries queries={recentTexts} chosen={choice.index} onPick={setText} />;
    }
    if (!read.data) return <QueryState query={read} />;
    if (hits.length === 0) return settled && <Empty text={t("noResults", { query })} />;
    return (
      <>
        <Corrections corrections={read.data.corrections} />
        {hits.map((hit, index) => {
          const above = hits[index - 1];
          return (
            <Fragment key={hit.id}>
              {(!above || groupOf(above) !== groupOf(hit)) && (
                <ListHeading text={t(`groups.${groupOf(hit)}`)} />
              )}
              <HitRow
                hit={hit}
                chosen={index === choice.index}
                href={hrefOf(hit)}
                onPress={() => open(hit)}
              />
            </Fragment>
          );
        })}
      </>
    );
  }

  return (
    <Screen
      title={t("screens:search")}
      back={links.tree(wiki.id)}
      actions={read.isPlaceholderData && read.isFetching && <Spinner />}
    >
      <AboveKeyboard>
        <Column style={styles.field}>
          <SearchField
            ref={field}
            label={t("placeholder")}
            value={text}
            autoFocus={q === ""}
            selectTextOnFocus
            blurOnSubmit={!choice.opensFirst && query !== null}
            onChangeText={setText}
            onKeyPress={choice.onKeyPress}
            onSubmitEditing={submit}
          />
        </Column>
        {/* A new query's results start at the top. */}
        <RowList key={query}>{body()}</RowList>
      </AboveKeyboard>
    </Screen>
  );
}

function Corrections({ corrections }: Pick<SearchResults, "corrections">): ReactNode {
  const { t } = useTranslation("search");
  return corrections.map(({ from, to }) => (
    <Text key={from} role="status" kind="small" style={styles.correction}>
      {t("corrected", { from, to })}
    </Text>
  ));
}

const styles = StyleSheet.create({
  field: { paddingTop: { phone: space.md, wide: space.xl }, paddingBottom: space.xs },
  correction: { paddingHorizontal: space.md, paddingTop: space.sm },
});
