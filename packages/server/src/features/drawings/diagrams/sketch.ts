import type { Figure, FigurePath, FigureText } from "@aiwiki/protocol/drawings/model";
import { textWidth } from "../text-width";
import { between, cornersOf, type Place, type Point } from "./geometry";
import { lineHeightOf, type TextBlock } from "./text-block";

type Layer = "back" | "front";

const MARGIN = 4;

function rounded(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Collects a diagram's paths and texts, and how far they reach. */
export class Sketch {
  readonly #paths: Record<Layer, FigurePath[]> = { back: [], front: [] };
  readonly #texts: FigureText[] = [];
  readonly #reach = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };

  get bounds(): Place {
    const { left, top, right, bottom } = this.#reach;
    return between(left, top, right, bottom);
  }

  /** Makes room for these points. Texts make their own. */
  include(points: readonly Point[]): void {
    const reach = this.#reach;
    for (const { x, y } of points) {
      [reach.left, reach.right] = [Math.min(reach.left, x), Math.max(reach.right, x)];
      [reach.top, reach.bottom] = [Math.min(reach.top, y), Math.max(reach.bottom, y)];
    }
  }

  /** Within a layer, a later path covers an earlier one. */
  path(d: string, look: Omit<FigurePath, "d">, layer: Layer = "front"): void {
    const short = d.replace(/\d+(?:\.\d+)?(?:e-\d+)?/g, (number) => `${rounded(Number(number))}`);
    this.#paths[layer].push({ d: short, ...look });
  }

  /** Writes a block around its middle. */
  write({ lines, style, width, height }: TextBlock, { x, y }: Point): void {
    if (lines.length > 0) this.include(cornersOf({ x, y, width, height }));
    lines.forEach((text, index) => {
      const baseline = y - height / 2 + (index + 0.5) * lineHeightOf(style) + 0.36 * style.size;
      const place = { x: rounded(x), y: rounded(baseline) };
      if (text)
        this.#texts.push({ text, ...place, width: Math.ceil(textWidth(text, style)), ...style });
    });
  }

  toFigure(): Figure {
    const { left, top } = this.#reach;
    const { width, height } = this.bounds;
    return {
      box: [
        Math.floor(left - MARGIN),
        Math.floor(top - MARGIN),
        Math.ceil(width + 2 * MARGIN),
        Math.ceil(height + 2 * MARGIN),
      ],
      paths: [...this.#paths.back, ...this.#paths.front],
      glyphs: [],
      texts: this.#texts,
    };
  }
}
