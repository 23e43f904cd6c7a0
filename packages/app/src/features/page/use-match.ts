import { findTerms } from "@aiwiki/protocol/matching/find";
import type { LinkTitles } from "@aiwiki/protocol/presentation/links";
import { useMemo, useState } from "react";
import type { Spot } from "@/features/markdown/spot";

/** What a search wants shown. It stays the same through live edits, which must not move the reader. */
export function useMatch(
  find: string,
  near: string,
  linkTitles: LinkTitles,
): Spot & { kind: "match" } {
  const [titles] = useState(linkTitles);
  return useMemo(
    () => ({ kind: "match", terms: findTerms(find), near, titles }),
    [find, near, titles],
  );
}
