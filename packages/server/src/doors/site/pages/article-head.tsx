import { firstCharacters } from "@aiwiki/protocol/text";
import type { ReactNode } from "react";

interface Props {
  url: string;
  title: string;
  wikiTitle: string;
  /** The page's first paragraphs, as plain text. */
  opening: string;
  changedAt: string;
}

const DESCRIPTION_CHARACTERS = 160;

function describe(opening: string): string {
  const text = opening.replace(/\s+/g, " ").trim();
  const start = firstCharacters(text, DESCRIPTION_CHARACTERS - 1);
  return start === text ? text : `${start.replace(/ \S{0,24}$/, "")}…`;
}

/** Inside a script element, only "<" can end the text or start a comment. */
function jsonLd(data: object): string {
  return JSON.stringify(data).replaceAll("<", "\\u003c");
}

export function ArticleHead({ url, title, wikiTitle, opening, changedAt }: Props): ReactNode {
  const description = describe(opening) || title;
  const article = {
    "@context": "https://schema.org",
    "@type": "Article",
    headline: title,
    description,
    url,
    dateModified: changedAt,
    author: { "@type": "Organization", name: wikiTitle },
  };
  return (
    <>
      <link rel="canonical" href={url} />
      <meta name="description" content={description} />
      <meta property="og:type" content="article" />
      <meta property="og:title" content={title} />
      <meta property="og:description" content={description} />
      <meta property="og:url" content={url} />
      <meta property="og:site_name" content={wikiTitle} />
      <meta name="twitter:card" content="summary" />
      <script type="application/ld+json" dangerouslySetInnerHTML={{ __html: jsonLd(article) }} />
    </>
  );
}
