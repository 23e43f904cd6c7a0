import { publicPagePath } from "@aiwiki/protocol/addresses";
import type { NodeLabel } from "@aiwiki/protocol/nodes";
import type { ReactNode } from "react";
import type { PublicWiki } from "../../../features/publishing/public-wiki";
import type { PublicPage } from "../../../features/publishing/reading";
import type { Language } from "../../http/language";
import { LABELS } from "../labels";
import { continuationQuery } from "../page-address";
import { LinkItems, More } from "./frame";

const dateFormats = new Map<Language, Intl.DateTimeFormat>();

function dayOf(time: string, language: Language): string {
  const format =
    dateFormats.get(language) ??
    new Intl.DateTimeFormat(language, { dateStyle: "long", timeZone: "UTC" });
  dateFormats.set(language, format);
  return format.format(new Date(time));
}

interface Props {
  wiki: PublicWiki;
  page: PublicPage;
  markdownPath: string;
  language: Language;
}

/** All that follows a page's text. */
export function ArticleFoot({ wiki, page, markdownPath, language }: Props): ReactNode {
  const { node, previous, next, changedAt } = page;
  const labels = LABELS[language];
  const path = publicPagePath(wiki.slug, node);
  const turn = (rel: "prev" | "next", label: string, target: NodeLabel): ReactNode => (
    <a rel={rel} href={publicPagePath(wiki.slug, target)}>
      <span className="quiet">{label}</span> <bdi>{target.title}</bdi>
    </a>
  );
  return (
    <>
      <footer className="quiet">
        <span>
          {labels.lastChanged} <time dateTime={changedAt}>{dayOf(changedAt, language)}</time>
        </span>
        <a href={markdownPath}>{labels.asMarkdown}</a>
      </footer>
      {(previous || next) && (
        <nav className="turns" aria-label={labels.previousAndNext}>
          {previous && turn("prev", labels.previous, previous)}
          {next && turn("next", labels.next, next)}
        </nav>
      )}
      {node.backlinks.length > 0 && (
        <aside id="Backlinks">
          <h2 className="label">{labels.linkedFrom}</h2>
          <ul className="links">
            <LinkItems wiki={wiki} nodes={node.backlinks} />
          </ul>
          {node.backlinks_cursor !== null && (
            <More
              href={`${path}${continuationQuery({ links: node.backlinks_cursor })}#Backlinks`}
              label={labels.showMore}
            />
          )}
        </aside>
      )}
    </>
  );
}
