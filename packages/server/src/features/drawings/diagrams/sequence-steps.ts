import type { Ink } from "@aiwiki/protocol/drawings/inks";
import { hueOf } from "../hues";
import type { Frame, Message, Note, Participant, Step } from "../mermaid/sequence";
import { drawConnector } from "./connectors";
import { drawEdgeLabel } from "./edges";
import { between, boxPath, cornersOf, type Place } from "./geometry";
import { LOOP_WIDTH, NOTE_PADDING, setStepLabel } from "./sequence-columns";
import { NOTE_PAINT, type Paint, paintOf } from "./shapes";
import type { Sketch } from "./sketch";
import { setText, STYLES } from "./text-block";

const GAP = 14;
/** Half the width of the bar that shows a participant at work. */
const BAR = 5;

/** Draws a sequence's steps from the top down. Each gives the x of its sides, for a frame to go around. */
export class Timeline {
  y = 0;
  /** What lies under the participants' lines, the outermost first. */
  readonly tints: [Place, Paint][] = [];
  /** What lies on those lines, the outermost first. */
  readonly bars: [Place, Paint][] = [];
  readonly #sketch: Sketch;
  readonly #columns: readonly number[];
  readonly #activeSince = new Map<Participant, number[]>();
  #ground: Ink = "ground";

  constructor(sketch: Sketch, columns: readonly number[]) {
    this.#sketch = sketch;
    this.#columns = columns;
  }

  drawAll(steps: readonly Step[]): void {
    this.#steps(steps);
    this.y += GAP;
    for (const [who, starts] of this.#activeSince) while (starts.length > 0) this.#deactivate(who);
  }

  xOf({ index }: Participant): number {
    return this.#columns[index] ?? 0;
  }

  #steps(steps: readonly Step[]): number[] {
    return steps.flatMap((step, index) => {
      if (step.kind === "message") return this.#message(step, steps[index + 1]);
      if (step.kind === "note") return this.#note(step);
      if (step.kind === "frame")
        return step.type === "rect" ? this.#tinted(step) : this.#frame(step);
      if (step.kind === "deactivate") this.#deactivate(step.who);
      else this.#activeSince.set(step.who, [...(this.#activeSince.get(step.who) ?? []), this.y]);
      return [];
    });
  }

  #deactivate(who: Participant): void {
    const starts = this.#activeSince.get(who) ?? [];
    const start = starts.pop();
    if (start === undefined) return;
    const x = this.xOf(who) + starts.length * BAR;
    this.bars.unshift([
      between(x - BAR, start, x + BAR, Math.max(this.y, start + 8)),
      paintOf(undefined),
    ]);
  }

  /** Where a message meets a participant: at its line, or at the side of its topmost bar. */
  #sideOf(who: Participant, side: number, isStarting = false): number {
    const depth = (this.#activeSince.get(who)?.length ?? 0) + Number(isStarting);
    return this.xOf(who) + (depth === 0 ? 0 : (depth - 1 + side) * BAR);
  }

  #message(message: Message, next: Step | undefined): number[] {
    const { from, to } = message;
    const label = setStepLabel(message);
    const side = to.index < from.index ? -1 : 1;
    const start = this.#sideOf(from, side);
    const end = this.#sideOf(
      to,
      from === to ? 1 : -side,
      next?.kind === "activate" && next.who === to,
    );
    const top = this.y + GAP;
    if (from === to) {
      this.y = top + Math.max(label.height, 22);
      const x = start + LOOP_WIDTH;
      const route = [
        { x: start, y: top },
        { x, y: top },
        { x, y: this.y },
        { x: end, y: this.y },
      ];
      drawConnector(this.#sketch, message, route);
      this.#sketch.write(label, { x: x + 8 + label.width / 2, y: (top + this.y) / 2 });
      return [start - GAP, x + 8 + label.width];
    }
    this.y = top + label.height + 5;
    const middle = { x: (start + end) / 2, y: top + label.height / 2 };
    if (Math.abs(to.index - from.index) > 1)
      drawEdgeLabel(this.#sketch, label, middle, this.#ground);
    else this.#sketch.write(label, middle);
    drawConnector(
      this.#sketch,
      message,
      [start, end].map((x) => ({ x, y: this.y })),
    );
    return [start - side * GAP, end + side * GAP];
  }

  #note(note: Note): number[] {
    const label = setStepLabel(note);
    const [first, last] = [this.xOf(note.first), this.xOf(note.last)];
    const width = Math.max(label.width + 2 * NOTE_PADDING, Math.abs(last - first) + 40);
    const x = (first + last) / 2 + { left: -1, over: 0, right: 1 }[note.side] * (width / 2 + 12);
    const top = this.y + GAP;
    this.y = top + label.height + 12;
    const place = between(x - width / 2, top, x + width / 2, this.y);
    this.#sketch.include(cornersOf(place));
    this.#sketch.path(boxPath(place, 3), NOTE_PAINT);
    this.#sketch.write(label, place);
    return [x - width / 2, x + width / 2];
  }

  /** Closes what began at `top`, around the sides of all that it holds. */
  #close(top: number, sides: number[], leastWidth = 0): Place {
    const held = sides.length > 0 ? sides : this.#columns;
    const left = Math.min(...held) - 10;
    this.y += GAP;
    const place = between(left, top, Math.max(Math.max(...held) + 10, left + leastWidth), this.y);
    this.#sketch.include(cornersOf(place));
    return place;
  }

  #tinted({ branches }: Frame): number[] {
    const hue = hueOf(branches[0]?.label);
    const around = this.#ground;
    const fill: Ink = (this.#ground = hue ? `${hue}Tint` : "box");
    const top = (this.y += GAP);
    const place = this.#close(
      top,
      branches.flatMap(({ steps }) => this.#steps(steps)),
    );
    this.#ground = around;
    this.tints.unshift([place, { fill }]);
    return cornersOf(place).map(({ x }) => x);
  }

  #frame({ type, branches }: Frame): number[] {
    const sketch = this.#sketch;
    const keyword = setText(type, STYLES.heading);
    const tab = { width: keyword.width + 16, height: 22 };
    const top = this.y + GAP;
    const parts = branches.map(({ label, steps }) => {
      const condition = setText(label && `[${label}]`, STYLES.aside, 340);
      const y = this.y + GAP;
      this.y = y + Math.max(condition.height, 18);
      return { y, condition, sides: this.#steps(steps) };
    });
    const widest = Math.max(...parts.map(({ condition }) => condition.width));
    const place = this.#close(
      top,
      parts.flatMap(({ sides }) => sides),
      tab.width + widest + 20,
    );
    const left = place.x - place.width / 2;
    for (const { y, condition } of parts) {
      const x = left + tab.width + 10 + condition.width / 2;
      drawEdgeLabel(sketch, condition, { x, y: y + 3 + condition.height / 2 }, this.#ground);
      if (y > top)
        sketch.path(`M${left} ${y}h${place.width}`, { stroke: "line", weight: 0.75, dash: 3 });
    }
    const corner = between(left, top, left + tab.width, top + tab.height);
    sketch.path(boxPath(corner, 4), { fill: "box" });
    sketch.write(keyword, corner);
    sketch.path(boxPath(place, 4), { stroke: "line", weight: 0.75 });
    return [left, left + place.width];
  }
}
