import { groupOf, HIT_GROUPS } from "@aiwiki/protocol/matching/hits";
import { publicPagePath } from "@aiwiki/protocol/addresses";
import { LIMITS } from "@aiwiki/protocol/limits";
import { markRanges } from "@aiwiki/protocol/matching/matches";
import type { MatchRanges, SearchHit, SearchResults } from "@aiwiki/protocol/search";
import type { ReactNode } from "react";
import { LABELS } from "../labels";
import type { PublicWiki } from "../../../features/publishing/public-wiki";
import type { TreeLevel } from "../../../features/publishing/tree-around";
import { Frame, type Setting } from "./frame";
import { SearchForm } from "./search-form";

interface Props {
  setting: Setting;
  wiki: PublicWiki;
  tree: TreeLevel[];
  query: string;
  /** Null where the query is too short or too long. */
  found: SearchResults | null;
}

const GROUP_LABELS = {
  title: "titleMatches",
  body: "textMatches",
  partial: "partialMatches",
} as const;

export function SearchPage({ setting, wiki, tree, query, found }: Props): ReactNode {
  const labels = LABELS[setting.language];
  const { min, max } = LIMITS.queryCharacters;
  const title = found ? `${labels.search}: ${query}` : labels.search;
  return (
    <Frame setting={setting} wiki={wiki} tree={{ levels: tree }} title={title} holdsSearch>
      <h1>{labels.search}</h1>
      <SearchForm wiki={wiki} label={labels.search} query={query} />
      {!found && <p className="quiet">{labels.queryRule(min, max)}</p>}
      {found?.results.length === 0 && <p className="quiet">{labels.noResults}</p>}
      {found?.corrections.map(({ from, to }) => (
        <p key={from} className="quiet">
          {labels.searchedFor(from, to)}
        </p>
      ))}
      {HIT_GROUPS.map((group) => {
        const hits = found?.results.filter((hit) => groupOf(hit) === group) ?? [];
        return (
          hits.length > 0 && (
            <Hits key={group} wiki={wiki} label={labels[GROUP_LABELS[group]]} hits={hits} />
          )
        );
      })}
    </Frame>
  );
}

function Hits({
  wiki,
  label,
  hits,
}: {
  wiki: PublicWiki;
  label: string;
  hits: SearchHit[];
}): ReactNode {
  return (
    <section>
      <h2 className="label">{label}</h2>
      <ol className="results">
        {hits.map((hit) => (
          <li key={hit.id}>
            <a href={publicPagePath(wiki.slug, hit)} dir="auto">
              <strong>
                <Marked text={hit.title} ranges={hit.title_ranges} />
              </strong>
              <p className="quiet">{hit.path.map(({ title }) => title).join(" › ")}</p>
              <p>
                <Marked {...hit.snippet} />
              </p>
            </a>
          </li>
        ))}
      </ol>
    </section>
  );
}

function Marked({ text, ranges }: { text: string; ranges: MatchRanges }): ReactNode {
  return markRanges(text, ranges, (stretch, start) => <mark key={start}>{stretch}</mark>);
}
