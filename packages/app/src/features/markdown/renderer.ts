import type { Block } from "@aiwiki/protocol/presentation/model";
import { type Part, partsWithin } from "@aiwiki/protocol/presentation/parts";
import type { ReactNode } from "react";
import { AstRenderer, type RenderFunction } from "react-native-markdown-display";
import { holdsImage, liftImages } from "./picture-flow";

type PartByKind = { [One in Part as One["kind"]]: One };

export interface Place {
  /** Among its siblings. */
  index: number;
  /** What lies within the part, already drawn. */
  children: ReactNode[];
  /** The nearest first. */
  ancestors: () => Part[];
}

/** A rule for every kind of part, so that a new kind doesn't compile until it is drawn. */
export type Rules = {
  [Kind in keyof PartByKind]: (part: PartByKind[Kind], place: Place) => ReactNode;
};

/** As much of the library's node as its renderer reads. */
interface LibraryNode {
  type: Part["kind"];
  index: number;
  attributes: { part: Part };
  children: LibraryNode[];
}

function libraryNode(written: Part, index: number): LibraryNode {
  const pictured = "spans" in written && written.spans.some(holdsImage);
  const part = pictured ? { ...written, spans: liftImages(written.spans) } : written;
  const children = partsWithin(part).map(libraryNode);
  return { type: part.kind, index, attributes: { part }, children };
}

function libraryRule<Kind extends keyof PartByKind>(rule: Rules[Kind]): RenderFunction {
  return (node, children, parents) =>
    rule(node.attributes.part, {
      index: node.index,
      children,
      ancestors: () => parents.map((parent) => parent.attributes.part),
    });
}

/** Has react-native-markdown-display walk the presentation model, and draw it by these rules. */
export function createRenderer(rules: Rules): (blocks: readonly Block[]) => ReactNode[] {
  const entries = Object.entries(rules).map(([kind, rule]) => [
    kind,
    libraryRule<keyof PartByKind>(rule),
  ]);
  const renderer = new AstRenderer(Object.fromEntries(entries), {});
  return (blocks) =>
    blocks.map((block, index) => renderer.renderNode(libraryNode(block, index), []));
}
