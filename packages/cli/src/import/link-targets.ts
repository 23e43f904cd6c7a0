import { posix } from "node:path";
import { unescape as decodePercents } from "node:querystring";
import { anchorKey, type Document, headingKey, withoutExtension } from "./document";
import type { PlannedNode, PlannedPage } from "./tree";

const EXTERNAL = /^(?:[a-z][a-z0-9+.-]*:|\/\/)/i;

/** Null for an address on the network, or with any other scheme. */
export function readDestination(destination: string): { path: string; anchor: string } | null {
  if (EXTERNAL.test(destination)) return null;
  const [path = "", anchor = ""] = destination
    .replace(/\?[^#]*/, "")
    .split("#")
    .map((part) => decodePercents(part).normalize("NFC"));
  return { path, anchor };
}

/** Names in `[[…]]` are blind to case, and GitHub's wikis write spaces as hyphens. */
function nameKey(name: string): string {
  return name.toLowerCase().replace(/[\s_-]+/g, " ");
}

/** Sites link to `a.html` or `a/` for the file `a.md`. */
function placeOf(path: string): string {
  return withoutExtension(path.replace(/\/+$/, "")).replace(/\.html?$/i, "");
}

/** The section of the first key that the page has. */
function sectionOf({ document, nodes }: PlannedPage, keys: string[]): PlannedNode | undefined {
  const indexes = keys.flatMap((key) => document?.anchors.get(key) ?? []);
  return nodes[indexes[0] ?? -1];
}

function addOnce<Value>(map: Map<string, Value>, key: string, value: Value): void {
  if (!map.has(key)) map.set(key, value);
}

/** Finds the node that a link in an imported file means. */
export class LinkTargets {
  readonly #byFile = new Map<string, PlannedPage>();
  readonly #byPlace = new Map<string, PlannedPage>();
  readonly #byFoldedPlace = new Map<string, PlannedPage>();
  /** By the last names of the path, then by alias and title. */
  readonly #byName = new Map<string, PlannedPage>();
  readonly #isVault: boolean;

  constructor(pages: readonly PlannedPage[], isVault: boolean) {
    this.#isVault = isVault;
    const shallowFirst = pages.toSorted(
      (a, b) => Number(!a.document) - Number(!b.document) || depthOf(a) - depthOf(b),
    );
    for (const page of shallowFirst) this.#addPaths(page);
    for (const page of shallowFirst) {
      const titles = [...(page.document?.aliases ?? []), page.nodes[0]?.title ?? ""];
      for (const title of titles) addOnce(this.#byName, nameKey(title.normalize("NFC")), page);
    }
  }

  #addPaths(page: PlannedPage): void {
    if (page.document) this.#byFile.set(page.document.path, page);
    for (const place of new Set([
      page.place,
      withoutExtension(page.document?.path ?? page.place),
    ])) {
      addOnce(this.#byPlace, place, page);
      addOnce(this.#byFoldedPlace, nameKey(place), page);
      const names = nameKey(place).split("/");
      names.forEach((_, start) => addOnce(this.#byName, names.slice(start).join("/"), page));
    }
  }

  #at(path: string): PlannedPage | undefined {
    const place = placeOf(path);
    return (
      this.#byFile.get(path) ??
      this.#byPlace.get(place) ??
      this.#byFoldedPlace.get(nameKey(place)) ??
      this.#byPlace.get(place.replace(/\/index$/, ""))
    );
  }

  /** A file of that name comes before a folder that has no file of its own. */
  #named(name: string, from: Document): PlannedPage | undefined {
    const beside = this.#at(posix.join(posix.dirname(from.path), name));
    const anywhere = this.#byName.get(nameKey(withoutExtension(name)));
    return [beside, anywhere].find((page) => page?.document) ?? beside ?? anywhere;
  }

  #atPath(path: string, from: Document): PlannedPage | undefined {
    if (path.startsWith("/")) return this.#at(path.slice(1));
    if (this.#isVault) return this.#named(path, from);
    const beside = this.#at(posix.join(posix.dirname(from.path), path));
    // A site that serves a.md as a/ writes its links from inside that folder.
    return beside ?? (posix.extname(path) ? undefined : this.#at(posix.join(from.place, path)));
  }

  #section(page: PlannedPage | undefined, keys: string[]): PlannedNode | undefined {
    return page && (sectionOf(page, keys) ?? page.nodes[0]);
  }

  #ownSection(keys: string[], from: Document): PlannedNode | undefined {
    const page = this.#byFile.get(from.path);
    return page && sectionOf(page, keys);
  }

  /** The target of `[text](destination)`. */
  ofDestination(destination: string, from: Document): PlannedNode | undefined {
    const local = readDestination(destination);
    if (!local) return undefined;
    const { path, anchor } = local;
    const keys = anchor === "" ? [] : [anchorKey(anchor)];
    if (path === "") return this.#ownSection(keys, from);
    return this.#section(this.#atPath(path, from), keys);
  }

  /** The target of a link that `aiwiki export` wrote, which is always a whole, exact path. */
  ofExportedPath(destination: string, from: Document): PlannedNode | undefined {
    if (destination.startsWith("/")) return undefined;
    const path = posix.join(posix.dirname(from.path), decodePercents(destination));
    return this.#byFile.get(path.normalize("NFC"))?.nodes[0];
  }

  /** The target of `[[Page name]]` or `[[Page name#Heading]]`. */
  ofName(reference: string, from: Document): PlannedNode | undefined {
    const whole = this.#named(reference, from);
    if (whole) return whole.nodes[0];
    const [name = "", ...headings] = reference.split("#").map((part) => part.trim());
    const heading = headings.at(-1) ?? "";
    const keys = heading === "" ? [] : [headingKey(heading), anchorKey(heading)];
    if (name === "") return this.#ownSection(keys, from);
    return this.#section(this.#named(name, from), keys);
  }
}

function depthOf({ nodes }: PlannedPage): number {
  return nodes[0]?.depth ?? 0;
}
