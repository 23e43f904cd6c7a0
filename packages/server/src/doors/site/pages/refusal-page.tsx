import type { ReactNode } from "react";
import { LABELS } from "../labels";
import type { PublicWiki } from "../../../features/publishing/public-wiki";
import { Frame, type Setting } from "./frame";

interface Props {
  setting: Setting;
  wiki: PublicWiki | undefined;
  status: number;
}

export function RefusalPage({ setting, wiki, status }: Props): ReactNode {
  const labels = LABELS[setting.language];
  const titles: Record<number, string> = {
    410: labels.gone,
    429: labels.tooManySearches,
    507: labels.storageFull,
  };
  const title = titles[status] ?? (status < 500 ? labels.notFound : labels.unavailable);
  return (
    <Frame setting={setting} wiki={wiki} title={title}>
      <h1>{title}</h1>
      {wiki && (
        <a className="more" href={`/w/${wiki.slug}`}>
          {labels.home}
        </a>
      )}
    </Frame>
  );
}
