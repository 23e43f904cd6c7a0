import { publicPagePath } from "@aiwiki/protocol/addresses";
import { LIMITS } from "@aiwiki/protocol/limits";
import type { NodeLabel } from "@aiwiki/protocol/nodes";
import type { ReactNode } from "react";
import { renderToStaticMarkup } from "react-dom/server";
import type { Language } from "../../http/language";
import { LABELS } from "../labels";
import type { PublicWiki } from "../../../features/publishing/public-wiki";
import { type Prepared, prepare } from "../replies";

/** What every page is drawn with. */
export interface Setting {
  language: Language;
  stylesheetPath: string;
}

interface FrameProps {
  setting: Setting;
  /** Left out where the reader must not learn whether there is one. */
  wiki?: PublicWiki | undefined;
  title: string;
  /** Tags for search engines. Without them the page asks not to be indexed. */
  head?: ReactNode;
  query?: string;
  children: ReactNode;
}

export function htmlOf(page: ReactNode): string {
  return `<!doctype html>${renderToStaticMarkup(page)}`;
}

export function preparePage(page: ReactNode): Prepared {
  return prepare("text/html", htmlOf(page));
}

export function Frame({ setting, wiki, title, head, query, children }: FrameProps): ReactNode {
  return (
    <html lang={setting.language}>
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{wiki && wiki.title !== title ? `${title} · ${wiki.title}` : title}</title>
        <link rel="stylesheet" href={setting.stylesheetPath} />
        {head ?? <meta name="robots" content="noindex" />}
      </head>
      <body>
        {wiki && <Header wiki={wiki} label={LABELS[setting.language].search} query={query} />}
        <main>{children}</main>
      </body>
    </html>
  );
}

function Header(props: { wiki: PublicWiki; label: string; query: string | undefined }): ReactNode {
  const { wiki, label, query } = props;
  return (
    <header>
      <div>
        <a className="wiki" href={`/w/${wiki.slug}`}>
          {wiki.title}
        </a>
        <form role="search" action={`/w/${wiki.slug}/search`}>
          <input
            type="search"
            name="q"
            defaultValue={query}
            placeholder={label}
            aria-label={label}
            required
            minLength={LIMITS.queryCharacters.min}
            maxLength={LIMITS.queryCharacters.max}
          />
          <button aria-label={label}>
            <svg width="16" height="16" fill="none" stroke="currentColor" strokeWidth="1.5">
              <circle cx="7" cy="7" r="5" />
              <path d="M10.5 10.5l4 4" strokeLinecap="round" />
            </svg>
          </button>
        </form>
      </div>
    </header>
  );
}

export function LinkItems({ wiki, nodes }: { wiki: PublicWiki; nodes: NodeLabel[] }): ReactNode {
  return nodes.map((node) => (
    <li key={node.id}>
      <a href={publicPagePath(wiki.slug, node)}>{node.title}</a>
    </li>
  ));
}
