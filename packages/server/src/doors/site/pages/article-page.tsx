import { publicPagePath } from "@aiwiki/protocol/addresses";
import type { Page, Section } from "@aiwiki/protocol/nodes";
import { titleLevel } from "@aiwiki/protocol/presentation/headings";
import { createElement, type ReactNode } from "react";
import type { PublicWiki } from "../../../features/publishing/public-wiki";
import { LABELS, type Labels } from "../labels";
import { type Prose, ProseWriter } from "../prose";
import { ArticleHead } from "./article-head";
import { Frame, LinkItems, type Setting } from "./frame";

/** Where a page's long lists go on. */
export interface Continuation {
  /** The cursor of its sections. */
  after?: string | undefined;
  /** The cursor of its backlinks. */
  links?: string | undefined;
}

export function continuationQuery({ after, links }: Continuation): string {
  if (after !== undefined) return `?after=${after}`;
  return links === undefined ? "" : `?links=${links}`;
}

export interface ArticleProps {
  setting: Setting;
  origin: string;
  wiki: PublicWiki;
  page: Page;
  from: Continuation;
}

export function ArticlePage({ setting, origin, wiki, page, from }: ArticleProps): ReactNode {
  const { node, next_cursor, link_titles } = page;
  const labels = LABELS[setting.language];
  const path = publicPagePath(wiki.slug, node);
  const writer = new ProseWriter(
    origin,
    { wikiSlug: wiki.slug, titles: link_titles, files: page.files, labels, headingLinks: page.heading_links },
    [
      { ...node, depth: 0, body_md: from.after === undefined ? node.body_md : "" },
      ...page.sections,
    ],
  );
  const body = writer.write(node.id);
  const sections = page.sections.map((section) => ({
    section,
    anchor: writer.anchors.of(section.id),
    prose: writer.write(section.id),
  }));
  const head = (
    <ArticleHead
      url={origin + path + continuationQuery({ after: from.after })}
      title={node.title}
      wikiTitle={wiki.title}
      opening={body.opening.trim() || sections.map(({ prose }) => prose.opening).join("")}
      changedAt={node.updated_at}
    />
  );
  return (
    <Frame setting={setting} wiki={wiki} title={node.title} head={head}>
      {node.path.length > 0 && (
        <nav aria-label={labels.path}>
          <ol className="path quiet">
            <LinkItems wiki={wiki} nodes={node.path} />
          </ol>
        </nav>
      )}
      <article>
        <h1 id={writer.anchors.of(node.id)} dir="auto">
          {node.title}
        </h1>
        {from.after !== undefined && <More href={path} label={labels.firstSections} />}
        {node.body_md === "" && node.child_count === 0 && <p className="quiet">{labels.empty}</p>}
        <Body prose={body} />
        {sections.map((parts) => (
          <SectionView key={parts.section.id} wiki={wiki} labels={labels} {...parts} />
        ))}
        {next_cursor !== null && (
          <More
            href={path + continuationQuery({ after: next_cursor })}
            label={labels.moreSections}
          />
        )}
      </article>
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
    </Frame>
  );
}

function Body({ prose: { html } }: { prose: Prose }): ReactNode {
  return html && <div className="prose" dir="auto" dangerouslySetInnerHTML={{ __html: html }} />;
}

function More({ href, label }: { href: string; label: string }): ReactNode {
  return (
    <a className="more" href={href}>
      {label}
    </a>
  );
}

interface SectionProps {
  wiki: PublicWiki;
  labels: Labels;
  section: Section;
  anchor: string;
  prose: Prose;
}

/** Its id is an anchor that survives renames; its heading's is the one that people type in links. */
function SectionView({ wiki, labels, section, anchor, prose }: SectionProps): ReactNode {
  const href = publicPagePath(wiki.slug, section);
  const unlisted = section.child_count - section.children.length;
  return (
    <section id={section.id}>
      <div className="head" dir="auto">
        {createElement(
          `h${titleLevel(section.depth)}`,
          { id: anchor },
          <a href={href}>{section.title}</a>,
        )}
        <a className="anchor" href={`#${section.id}`} aria-label={labels.sectionLink}>
          #
        </a>
      </div>
      <Body prose={prose} />
      {section.children.length > 0 && (
        <ul className="links">
          <LinkItems wiki={wiki} nodes={section.children} />
          {unlisted > 0 && (
            <li>
              <a href={href}>{labels.more(unlisted)}</a>
            </li>
          )}
        </ul>
      )}
    </section>
  );
}
