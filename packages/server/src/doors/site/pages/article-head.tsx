import { publicPagePath } from "@aiwiki/protocol/addresses";
import type { NodeLabel } from "@aiwiki/protocol/nodes";
import type { ReactNode } from "react";
import type { PublicWiki } from "../../../features/publishing/public-wiki";
import type { PublicPage } from "../../../features/publishing/reading";
import { CARD_SIZE } from "../card";

export interface SharedPicture {
  path: string;
  width: number | null;
  height: number | null;
  alt: string;
}

interface Props {
  origin: string;
  wiki: PublicWiki;
  page: PublicPage;
  /** The page's canonical address. */
  url: string;
  markdownPath: string;
  summary: string;
  /** The page's first picture. Without one, it is shared with a card that bears its title. */
  picture?: SharedPicture | undefined;
}

function JsonLd({ data }: { data: object }): ReactNode {
  // Inside a script element, only "<" can end the text or start a comment.
  const text = JSON.stringify({ "@context": "https://schema.org", ...data });
  return (
    <script
      type="application/ld+json"
      dangerouslySetInnerHTML={{ __html: text.replaceAll("<", "\\u003c") }}
    />
  );
}

export function ArticleHead({
  origin,
  wiki,
  page,
  url,
  markdownPath,
  summary,
  picture,
}: Props): ReactNode {
  const { node, previous, next } = page;
  const addressOf = (target: NodeLabel): string => origin + publicPagePath(wiki.slug, target);
  const description = summary || node.title;
  const image = picture ?? {
    ...CARD_SIZE,
    path: `${publicPagePath(wiki.slug, node)}.png`,
    alt: "",
  };
  const article = {
    "@type": "Article",
    headline: node.title,
    description,
    url,
    image: origin + image.path,
    dateModified: page.changedAt,
    author: { "@type": "Organization", name: wiki.title, url: addressOf(node.path[0] ?? node) },
  };
  const breadcrumbs = {
    "@type": "BreadcrumbList",
    itemListElement: [...node.path, node].map((step, index) => ({
      "@type": "ListItem",
      position: index + 1,
      name: step.title,
      item: addressOf(step),
    })),
  };
  return (
    <>
      <link rel="canonical" href={url} />
      <link rel="alternate" type="text/markdown" href={origin + markdownPath} />
      {previous && <link rel="prev" href={publicPagePath(wiki.slug, previous)} />}
      {next && <link rel="next" href={publicPagePath(wiki.slug, next)} />}
      <meta name="description" content={description} />
      <meta property="og:type" content="article" />
      <meta property="og:title" content={node.title} />
      <meta property="og:description" content={description} />
      <meta property="og:url" content={url} />
      <meta property="og:site_name" content={wiki.title} />
      <meta property="og:image" content={origin + image.path} />
      {image.width !== null && <meta property="og:image:width" content={String(image.width)} />}
      {image.height !== null && <meta property="og:image:height" content={String(image.height)} />}
      <meta property="og:image:alt" content={image.alt || node.title} />
      <meta name="twitter:card" content="summary_large_image" />
      <JsonLd data={article} />
      <JsonLd data={breadcrumbs} />
    </>
  );
}
