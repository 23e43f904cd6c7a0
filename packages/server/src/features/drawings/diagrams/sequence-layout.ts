import { hueOf, isColour } from "../hues";
import type { Participant, Sequence } from "../mermaid/sequence";
import { between, boxPath, circlePath, cornersOf, type Place } from "./geometry";
import { headWidth, placeColumns, setName } from "./sequence-columns";
import { Timeline } from "./sequence-steps";
import { paintOf } from "./shapes";
import type { Sketch } from "./sketch";
import { setText, STYLES } from "./text-block";

const PERSON_HEIGHT = 26;
/** From this height on, the names are repeated at the foot. */
const TALL = 320;

function headHeight(participant: Participant): number {
  return setName(participant).height + (participant.isPerson ? PERSON_HEIGHT + 4 : 20);
}

function drawHead(sketch: Sketch, participant: Participant, place: Place): void {
  const { x, y, height } = place;
  const top = y - height / 2;
  const person = `${circlePath({ x, y: top + 8 }, 5)}M${x - 9} ${top + 24}a9 9 0 0 1 18 0Z`;
  sketch.include(cornersOf(place));
  sketch.path(participant.isPerson ? person : boxPath(place, 5), paintOf(undefined));
  sketch.write(setName(participant), { x, y: y + (participant.isPerson ? PERSON_HEIGHT / 2 : 0) });
}

function drawBoxes(sketch: Sketch, { boxes }: Sequence, timeline: Timeline): void {
  const { y, height } = sketch.bounds;
  for (const { label, members } of boxes.filter((box) => box.members.length > 0)) {
    const [opening = ""] = /^\w+\([^)]*\)|^\S+/.exec(label) ?? [];
    const title = setText(
      isColour(opening) ? label.slice(opening.length).trim() : label,
      STYLES.heading,
    );
    const sides = members.flatMap((member) =>
      [-1, 1].map((side) => timeline.xOf(member) + side * (headWidth(member) / 2 + 12)),
    );
    const top = y - height / 2 - title.height - 12;
    const place = between(Math.min(...sides), top, Math.max(...sides), y + height / 2 + 12);
    sketch.include(cornersOf(place));
    sketch.path(boxPath(place, 8), { stroke: hueOf(opening) ?? "faint" }, "back");
    sketch.write(title, { x: place.x, y: top + 6 + title.height / 2 });
  }
}

export function drawSequence(sketch: Sketch, sequence: Sequence): void {
  const timeline = new Timeline(sketch, placeColumns(sequence));
  timeline.drawAll(sequence.steps);
  const foot = timeline.y + 4;
  for (const [place, paint] of timeline.tints) sketch.path(boxPath(place, 4), paint, "back");
  for (const participant of sequence.participants) {
    const x = timeline.xOf(participant);
    const size = { width: headWidth(participant), height: headHeight(participant) };
    sketch.include([{ x, y: foot }]);
    sketch.path(`M${x} 0V${foot}`, { stroke: "faint" }, "back");
    drawHead(sketch, participant, { ...size, x, y: -size.height / 2 });
    if (foot > TALL) drawHead(sketch, participant, { ...size, x, y: foot + size.height / 2 });
  }
  for (const [place, paint] of timeline.bars) sketch.path(boxPath(place, 1), paint, "back");
  drawBoxes(sketch, sequence, timeline);
}
