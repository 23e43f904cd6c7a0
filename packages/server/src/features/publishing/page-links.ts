import { nodeAtAddress, publicPagePath } from "@aiwiki/protocol/addresses";
import type { HeadingLink } from "@aiwiki/protocol/nodes";
import { type LinkTitles, linkTitle } from "@aiwiki/protocol/presentation/links";
import type { Destination } from "@aiwiki/protocol/presentation/model";

/** The address of one of this wiki's nodes leads to its public page, and not to Sign in. */
export function publicHrefOf(
  destination: Destination,
  { wikiSlug, titles }: { wikiSlug: string; titles: LinkTitles },
): string | null {
  const { id, anchor } =
    destination.kind === "node"
      ? destination
      : {
          id: destination.kind === "outside" ? nodeAtAddress(destination.url) : null,
          anchor: undefined,
        };
  const title = id && linkTitle(id, titles);
  return id && title
    ? publicPagePath(wikiSlug, { id, title }) + (anchor ? `#${anchor}` : "")
    : null;
}

/** Where a link's `#anchor` leads, if that is on another page. */
export function headingElsewhere(
  anchor: string,
  page: { wikiSlug: string; headingLinks?: readonly HeadingLink[] | undefined },
): string | undefined {
  const found = page.headingLinks?.find((link) => link.anchor === anchor);
  return found && publicPagePath(page.wikiSlug, found) + (found.place ? `#${found.place}` : "");
}
