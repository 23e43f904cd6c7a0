import { publicPagePath } from "@aiwiki/protocol/addresses";
import type { NodeLabel } from "@aiwiki/protocol/nodes";
import type { ReactNode } from "react";
import { renderToStaticMarkup } from "react-dom/server";
import type { Language } from "../../http/language";
import type { AssetPaths } from "../assets";
import { LABELS } from "../labels";
import type { PublicWiki } from "../../../features/publishing/public-wiki";
import { type Prepared, prepare } from "../replies";
import { Icon } from "./icons";
import { SearchForm } from "./search-form";
import { treeHtml, type TreeView } from "./tree-html";

// The page's own ids have a capital letter, which no heading's anchor has.

/** What every page is drawn with. */
export interface Setting {
  language: Language;
  assets: AssetPaths;
}

interface FrameProps {
  setting: Setting;
  /** Left out where the reader must not learn whether there is one. */
  wiki?: PublicWiki | undefined;
  tree?: TreeView | undefined;
  title: string;
  /** Tags for search engines. Without them the page asks not to be indexed. */
  head?: ReactNode;
  /** Whether the page has the search form, and so the header doesn't. */
  holdsSearch?: boolean;
  /** What stands beside the text on a wide screen. */
  margin?: ReactNode;
  children: ReactNode;
}

export function htmlOf(page: ReactNode): string {
  return `<!doctype html>${renderToStaticMarkup(page)}`;
}

export function preparePage(page: ReactNode): Prepared {
  return prepare("text/html", htmlOf(page));
}

export function Frame(props: FrameProps): ReactNode {
  const { setting, wiki, tree, title, head, holdsSearch, margin, children } = props;
  const { assets, language } = setting;
  const labels = LABELS[language];
  const root = tree?.levels[0]?.parent;
  return (
    <html lang={language}>
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{wiki && wiki.title !== title ? `${title} · ${wiki.title}` : title}</title>
        <link rel="stylesheet" href={assets.stylesheet} />
        <link rel="preload" href={assets.textFont} as="font" type="font/woff2" crossOrigin="" />
        <link rel="icon" href={assets.icon} />
        {head ?? <meta name="robots" content="noindex" />}
      </head>
      <body className={tree && "with-tree"}>
        {wiki && (
          <header>
            <a className="skip" href="#Text">
              {labels.skip}
            </a>
            {tree && (
              <button className="menu" popoverTarget="Pages" aria-label={labels.pages}>
                <Icon name="menu" />
              </button>
            )}
            <a className="wiki" href={root ? publicPagePath(wiki.slug, root) : `/w/${wiki.slug}`}>
              {wiki.title}
            </a>
            {!holdsSearch && <SearchForm wiki={wiki} label={labels.search} />}
          </header>
        )}
        {wiki && tree && (
          <nav id="Pages" className="tree" popover="auto" aria-label={labels.pages}>
            <ul dangerouslySetInnerHTML={{ __html: treeHtml(tree, wiki.slug, labels) }} />
          </nav>
        )}
        <div className="sheet">
          <main id="Text">{children}</main>
          {margin}
        </div>
      </body>
    </html>
  );
}

export function LinkItems({ wiki, nodes }: { wiki: PublicWiki; nodes: NodeLabel[] }): ReactNode {
  return nodes.map((node) => (
    <li key={node.id}>
      <a href={publicPagePath(wiki.slug, node)}>{node.title}</a>
    </li>
  ));
}

export function More({ href, label }: { href: string; label: string }): ReactNode {
  return (
    <a className="more" href={href}>
      {label}
    </a>
  );
}
