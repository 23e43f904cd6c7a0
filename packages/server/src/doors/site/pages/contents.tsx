import type { Place } from "@aiwiki/protocol/presentation/places";
import type { ReactNode } from "react";

interface Props {
  places: readonly Place[];
  label: string;
}

function PlaceList({ places }: Pick<Props, "places">): ReactNode {
  const top = places.reduce((least, { level }) => Math.min(least, level ?? least), Infinity);
  return (
    <ul>
      {places.map(({ anchor, text, level }) => (
        <li key={anchor} className={level === top ? undefined : "inner"}>
          <a href={`#${anchor}`}>{text}</a>
        </li>
      ))}
    </ul>
  );
}

/** A page's headings, beside its text on a wide screen. */
export function MarginContents({ places, label }: Props): ReactNode {
  return (
    <nav className="contents" aria-label={label}>
      <h2 className="label">{label}</h2>
      <PlaceList places={places} />
    </nav>
  );
}

/** The same, within the text on any other screen. */
export function FoldedContents({ places, label, open }: Props & { open: boolean }): ReactNode {
  return (
    <nav className="contents" aria-label={label}>
      <details open={open}>
        <summary>{label}</summary>
        <PlaceList places={places} />
      </details>
    </nav>
  );
}
