import type { SearchHit } from "@aiwiki/protocol/search";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Bleed } from "@/components/ui/row-list";
import { Empty, QueryState } from "@/components/ui/states";
import { HitRow } from "./hit-row";
import { SearchField } from "./search-field";
import { useChoice } from "./use-choice";
import { useEnter } from "./use-enter";
import { useSearch } from "./use-search";

interface Props {
  initialText?: string;
  autoFocus?: boolean;
  allows?: (hit: SearchHit) => boolean;
  onPick: (hit: SearchHit) => void;
  /** What shows until there is something to search for. */
  children: ReactNode;
}

/** A search field over its results, for picking one page in a tall sheet. */
export function PageFinder({ initialText = "", allows, onPick, ...props }: Props): ReactNode {
  const { t } = useTranslation("search");
  const [text, setText] = useState(initialText);
  const { query, read, settled } = useSearch(text);
  const hits = read.data?.results.filter((hit) => allows?.(hit) ?? true) ?? [];
  const choice = useChoice(query, hits.length);
  const pickChosen = useEnter({ query, settled }, () => {
    const hit = hits[choice.index];
    if (hit) onPick(hit);
  });

  function results(): ReactNode {
    if (!read.data) return <QueryState query={read} />;
    if (hits.length === 0)
      return settled && <Empty text={t("noResults", { query: text.trim() })} />;
    return (
      <ScrollView keyboardShouldPersistTaps="handled">
        {hits.map((hit, index) => (
          <HitRow
            key={hit.id}
            hit={hit}
            chosen={index === choice.index}
            onPress={() => onPick(hit)}
          />
        ))}
      </ScrollView>
    );
  }

  return (
    <>
      <SearchField
        label={t("findPage")}
        value={text}
        autoFocus={props.autoFocus}
        blurOnSubmit={false}
        onChangeText={setText}
        onKeyPress={choice.onKeyPress}
        onSubmitEditing={pickChosen}
      />
      <Bleed fill>{query === null ? props.children : results()}</Bleed>
    </>
  );
}
