import { LIMITS } from "@aiwiki/protocol/limits";
import type { ReactNode } from "react";
import type { PublicWiki } from "../../../features/publishing/public-wiki";
import { Icon } from "./icons";

interface Props {
  wiki: PublicWiki;
  label: string;
  query?: string | undefined;
}

export function SearchForm({ wiki, label, query }: Props): ReactNode {
  return (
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
        <Icon name="search" />
      </button>
    </form>
  );
}
