import { shortId } from "@aiwiki/protocol/addresses";
import { anchorsMeantBy, type Landmark, type Place } from "@aiwiki/protocol/presentation/places";

/** The ids within one page. Those that the page makes itself have a capital, which no heading's has. */
export class PageAnchors {
  private readonly byPlace: ReadonlyMap<Landmark | string, string>;
  private readonly all: ReadonlySet<string>;
  private body = "";
  private readonly cited = new Set<number>();

  constructor(places: readonly Place[]) {
    this.byPlace = new Map(places.map((place) => [place.landmark ?? place.nodeId, place.anchor]));
    this.all = new Set(this.byPlace.values());
  }

  /** Of a heading, a writer's id, or the title of the node with this id. */
  of(place: Landmark | string): string {
    return this.byPlace.get(place) ?? "";
  }

  /** Where a link's `#anchor` leads on this page, if anywhere. */
  meantBy(anchor: string): string | undefined {
    return anchorsMeantBy(anchor).find((meant) => this.all.has(meant));
  }

  /** Each body numbers its own footnotes. */
  startBody(nodeId: string): void {
    this.body = shortId(nodeId);
    this.cited.clear();
  }

  ofFootnote(number: number): { note: string; mark: string } {
    return { note: `Note-${this.body}-${number}`, mark: `Mark-${this.body}-${number}` };
  }

  /** True for a footnote's first mark, to which it leads back. */
  cite(number: number): boolean {
    const isFirst = !this.cited.has(number);
    this.cited.add(number);
    return isFirst;
  }
}
