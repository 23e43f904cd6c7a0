import { publicPagePath } from "@aiwiki/protocol/addresses";
import type { NodeLabel, Section } from "@aiwiki/protocol/nodes";
import { titleLevel } from "@aiwiki/protocol/presentation/headings";
import { contentsOf } from "@aiwiki/protocol/presentation/places";
import { createElement, type ReactNode } from "react";
import type { PageNode } from "../../../features/publishing/present-page";
import type { PublicWiki } from "../../../features/publishing/public-wiki";
import type { Continuation, PublicPage } from "../../../features/publishing/reading";
import { summaryOf } from "../../../features/publishing/summary";
import { DrawingWriter, glyphsHtml } from "../drawing-html";
import { firstPicture } from "../file-html";
import { LABELS, type Labels } from "../labels";
import { continuationQuery } from "../page-address";
import { ProseWriter } from "../prose";
import { ArticleFoot } from "./article-foot";
import { ArticleHead } from "./article-head";
import { Breadcrumbs } from "./breadcrumbs";
import { FoldedContents, MarginContents } from "./contents";
import { Frame, More, type Setting } from "./frame";
import { SubpageList } from "./subpage-list";

export interface ArticleProps {
  setting: Setting;
  origin: string;
  wiki: PublicWiki;
  page: PublicPage;
  from: Continuation;
}

/** From this many, the contents stand open between a page's own text and its sections. */
const MANY_SECTIONS = 10;

function listedNodes({ subpages }: PublicPage): PageNode[] {
  const listed = ({ id, title }: NodeLabel, depth: number): PageNode => ({
    id,
    title,
    depth,
    body_md: "",
  });
  return (subpages?.entries ?? []).flatMap((entry) => [
    listed(entry, 1),
    ...entry.children.map((child) => listed(child, 2)),
  ]);
}

export function ArticlePage({ setting, origin, wiki, page, from }: ArticleProps): ReactNode {
  const { node, sections, subpages, link_titles } = page;
  const labels = LABELS[setting.language];
  const path = publicPagePath(wiki.slug, node);
  const writer = new ProseWriter(
    origin,
    {
      wikiSlug: wiki.slug,
      titles: link_titles,
      files: page.files,
      headingLinks: page.heading_links,
      drawings: new DrawingWriter(page.drawings, labels),
      labels,
    },
    [{ ...node, depth: 0 }, ...sections, ...listedNodes(page)],
  );
  const blocks = [...writer.bodies.values()].flat();
  const places = contentsOf(writer.places.filter(({ nodeId }) => !subpages || nodeId === node.id));
  const contents = places.length > 0 && { places, label: labels.onThisPage };
  const opensOnContents = sections.length >= (node.parent_id === null ? 1 : MANY_SECTIONS);
  const batch = continuationQuery({ after: from.after });
  const markdownPath = `${path}.md${batch}`;
  const head = (
    <ArticleHead
      origin={origin}
      wiki={wiki}
      page={page}
      url={origin + path + batch}
      markdownPath={markdownPath}
      summary={summaryOf(blocks, link_titles) || (subpages?.entries[0]?.summary ?? "")}
      picture={firstPicture(blocks, page.files, wiki.slug)}
    />
  );
  return (
    <Frame
      setting={setting}
      wiki={wiki}
      tree={{ levels: page.tree, currentId: node.id }}
      title={node.title}
      head={head}
      margin={contents && <MarginContents {...contents} />}
    >
      <Glyphs html={glyphsHtml(page.drawings)} />
      <Breadcrumbs wiki={wiki} path={node.path} labels={labels} />
      <article>
        <h1 id={writer.anchors.of(node.id)} dir="auto">
          {node.title}
        </h1>
        {from.after !== undefined && <More href={path} label={labels.firstSections} />}
        {node.body_md === "" && node.child_count === 0 && <p className="quiet">{labels.empty}</p>}
        {contents && !opensOnContents && <FoldedContents {...contents} open={false} />}
        <Body html={writer.write(node.id)} />
        {contents && opensOnContents && <FoldedContents {...contents} open />}
        {sections.map((section) => (
          <SectionView
            key={section.id}
            wiki={wiki}
            labels={labels}
            section={section}
            anchor={writer.anchors.of(section.id)}
            html={writer.write(section.id)}
          />
        ))}
        {subpages && (
          <SubpageList
            wiki={wiki}
            parent={node}
            subpages={subpages}
            anchors={writer.anchors}
            labels={labels}
          />
        )}
      </article>
      <ArticleFoot
        markdownPath={markdownPath}
        wiki={wiki}
        page={page}
        language={setting.language}
      />
    </Frame>
  );
}

function Glyphs({ html }: { html: string }): ReactNode {
  return html && <svg className="glyphs" aria-hidden dangerouslySetInnerHTML={{ __html: html }} />;
}

function Body({ html }: { html: string }): ReactNode {
  return html && <div className="prose" dir="auto" dangerouslySetInnerHTML={{ __html: html }} />;
}

interface SectionProps {
  wiki: PublicWiki;
  labels: Labels;
  section: Section;
  anchor: string;
  html: string;
}

/** Its id is an anchor that survives renames; its heading's is the one that people type in links. */
function SectionView({ wiki, labels, section, anchor, html }: SectionProps): ReactNode {
  return (
    <section id={section.id}>
      <div className="head" dir="auto">
        {createElement(
          `h${titleLevel(section.depth)}`,
          { id: anchor },
          <a href={publicPagePath(wiki.slug, section)}>{section.title}</a>,
        )}
        <a className="anchor" href={`#${section.id}`} aria-label={labels.sectionLink} />
      </div>
      <Body html={html} />
    </section>
  );
}
