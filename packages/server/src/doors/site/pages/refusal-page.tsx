import type { ReactNode } from "react";
import { LABELS, type Labels } from "../labels";
import type { NearestPages } from "../../../features/publishing/nearest-pages";
import type { PublicWiki } from "../../../features/publishing/public-wiki";
import { Frame, LinkItems, More, type Setting } from "./frame";
import { SearchForm } from "./search-form";

export interface RefusalProps {
  setting: Setting;
  status: number;
  wiki?: PublicWiki | undefined;
  nearest?: NearestPages | undefined;
}

export function refusalTitle(status: number, labels: Labels): string {
  const titles: Record<number, string> = {
    410: labels.gone,
    429: labels.tooManySearches,
    507: labels.storageFull,
  };
  return titles[status] ?? (status < 500 ? labels.notFound : labels.unavailable);
}

export function RefusalPage({ setting, wiki, status, nearest }: RefusalProps): ReactNode {
  const labels = LABELS[setting.language];
  const title = refusalTitle(status, labels);
  return (
    <Frame
      setting={setting}
      wiki={wiki}
      tree={nearest && { levels: nearest.tree }}
      title={title}
      holdsSearch={nearest !== undefined}
    >
      <h1>{title}</h1>
      {wiki && nearest && (
        <>
          <p className="quiet lead">{labels.searchInstead}</p>
          <SearchForm wiki={wiki} label={labels.search} />
          {nearest.pages.length > 0 && (
            <section>
              <h2 className="label">{labels.nearestPages}</h2>
              <ul className="links">
                <LinkItems wiki={wiki} nodes={nearest.pages} />
              </ul>
            </section>
          )}
        </>
      )}
      {wiki && <More href={`/w/${wiki.slug}`} label={labels.home} />}
    </Frame>
  );
}
