import { findCharacter, type PickCharacter, type TreeNode } from "./drawn-text";

/** React Native's refs are nodes like a browser's, which its types don't say yet. */
interface NativeNode extends TreeNode<NativeNode> {
  nodeName: string;
  parentElement: NativeElement | null;
}

interface NativeElement extends NativeNode {
  getBoundingClientRect: () => Point & { width: number; height: number };
  scrollLeft: number;
  scrollTop: number;
  scrollWidth: number;
  scrollHeight: number;
  /** Only a scroll view has it. */
  scrollTo?: (to: Partial<Point> & { animated: boolean }) => void;
}

interface Point {
  x: number;
  y: number;
}

/** A little under that of code, whose lines never wrap. */
const CHARACTER_WIDTH = 7.5;
const MOUNTING_MS = 50;

/** Runs `step` once the scroll view, which lives on another thread, has what was just drawn. Returns what cancels it. */
export function whenLaidOut(step: () => void): () => void {
  const timer = setTimeout(step, MOUNTING_MS);
  return () => clearTimeout(timer);
}

/** Scrolls until a view is at the top, or a piece of text in the middle. */
export function bringIntoView(view: unknown): void {
  if (!isElement(view)) return;
  if (isInline(view)) showCharacter(view, 0);
  else scrollAround(view, view.getBoundingClientRect(), (y) => y);
}

/** Scrolls, sideways too, to the character that `pick` chooses from a view's text. */
export function bringTextIntoView(view: unknown, pick: PickCharacter): void {
  if (!isElement(view)) return;
  const found = findCharacter<NativeNode>(view, isInline, pick);
  if (found) showCharacter(found.node, found.offset);
  else bringIntoView(view);
}

function isElement(view: unknown): view is NativeElement {
  return typeof view === "object" && view !== null && "getBoundingClientRect" in view;
}

/** A text within a text. The outermost is a paragraph. */
function isInline({ nodeName }: NativeNode): boolean {
  return nodeName === "RN:Text";
}

function showCharacter(node: NativeNode, offset: number): void {
  const parent = node.parentElement;
  if (!parent) return;
  const siblings = Array.from(parent.childNodes);
  const inParent = siblings
    .slice(0, siblings.indexOf(node))
    .reduce((sum, { textContent }) => sum + (textContent?.length ?? 0), offset);
  if (isInline(parent)) showCharacter(parent, inParent);
  else scrollAround(parent, estimatePoint(parent, inParent), toMiddle);
}

/** Only a whole paragraph can be measured, so a place within it is worked out from its lines. */
function estimatePoint(paragraph: NativeElement, offset: number): Point {
  const { x, y, width, height } = paragraph.getBoundingClientRect();
  const text = paragraph.textContent ?? "";
  const lengths = text.split("\n").map((line) => line.length);
  const longest = lengths.reduce((most, length) => Math.max(most, length), 1);
  const perRow = Math.max(1, Math.min(longest, width / CHARACTER_WIDTH));
  const rowsIn = (lines: number[]): number =>
    lines.reduce((sum, length) => sum + Math.max(1, Math.ceil(length / perRow)), 0);
  const before = text.slice(0, offset).split("\n");
  const along = (before.at(-1)?.length ?? 0) / perRow;
  const row = rowsIn(lengths.slice(0, before.length - 1)) + Math.floor(along);
  return { x: x + width * (along % 1), y: y + (height * row) / rowsIn(lengths) };
}

/** How far to scroll for something that lies at `position` in a view of this size. */
type Aim = (position: number, size: number) => number;

const toMiddle: Aim = (position, size) =>
  position >= 0 && position < size * 0.7 ? 0 : position - size / 2;

function scrollAround(element: NativeElement, point: Point, aim: Aim): void {
  for (let above = element.parentElement; above; above = above.parentElement) {
    if (!above.scrollTo) continue;
    const { x, y, width, height } = above.getBoundingClientRect();
    above.scrollTo({
      x: within(above.scrollLeft + toMiddle(point.x - x, width), above.scrollWidth - width),
      y: within(above.scrollTop + aim(point.y - y, height), above.scrollHeight - height),
      animated: false,
    });
  }
}

function within(offset: number, most: number): number {
  return Math.max(0, Math.min(offset, most));
}
