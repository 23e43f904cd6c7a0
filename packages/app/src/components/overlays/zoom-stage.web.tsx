import { pointer, select } from "d3-selection";
import { type D3ZoomEvent, zoom, zoomTransform } from "d3-zoom";
import { type ReactNode, useImperativeHandle, useLayoutEffect, useRef, useState } from "react";
import { ZOOM_STEP } from "./zoom-geometry";
import type { ZoomStageProps } from "./zoom-stage";

const DOUBLE_TAP_ZOOM = 3;
const KEY_ZOOMS: Record<string, number> = {
  "+": ZOOM_STEP,
  "=": ZOOM_STEP,
  "-": 1 / ZOOM_STEP,
  "0": 0,
};
const KEY_PIXELS = 80;
const KEY_MOVES: Record<string, [number, number]> = {
  ArrowLeft: [1, 0],
  ArrowRight: [-1, 0],
  ArrowUp: [0, 1],
  ArrowDown: [0, -1],
};

/** Pinch, double tap, wheel, drag and keys. A press beside the child closes it. */
export function ZoomStage({ ref, room, fit, onClose, children }: ZoomStageProps): ReactNode {
  const stage = useRef<HTMLDivElement>(null);
  const frame = useRef<HTMLDivElement>(null);
  const [behaviour] = useState(() => zoom<HTMLDivElement, unknown>().clickDistance(4));
  const { width, height, mostZoom } = fit;

  useImperativeHandle(ref, () => ({
    zoomBy(factor) {
      if (stage.current) behaviour.scaleBy(select(stage.current), factor);
    },
  }));

  useLayoutEffect(() => {
    const element = stage.current;
    const style = frame.current?.style;
    if (!element || !style) return undefined;
    const selection = select(element);
    behaviour
      .extent([
        [0, 0],
        [room.width, room.height],
      ])
      .scaleExtent([1, mostZoom])
      .translateExtent([
        [0, 0],
        [width, height],
      ])
      // Resized and not scaled, so that every browser draws it sharp.
      .on("zoom", ({ transform: { x, y, k } }: D3ZoomEvent<HTMLDivElement, unknown>) => {
        style.transform = `translate(${x}px, ${y}px)`;
        style.width = `${width * k}px`;
        style.height = `${height * k}px`;
      });
    selection.call(behaviour).on("dblclick.zoom", (event: MouseEvent | TouchEvent) => {
      event.preventDefault();
      const point = pointer("changedTouches" in event ? event.changedTouches[0] : event, element);
      behaviour.scaleTo(selection, zoomTransform(element).k > 1 ? 1 : DOUBLE_TAP_ZOOM, point);
    });
    behaviour.scaleTo(selection, 1);

    const onKey = (event: KeyboardEvent): void => {
      if (event.ctrlKey || event.metaKey || event.altKey) return;
      const factor = KEY_ZOOMS[event.key];
      const move = KEY_MOVES[event.key];
      const step = KEY_PIXELS / zoomTransform(element).k;
      if (factor !== undefined) behaviour.scaleBy(selection, factor);
      else if (move) behaviour.translateBy(selection, move[0] * step, move[1] * step);
      else return;
      event.preventDefault();
    };
    document.addEventListener("keydown", onKey);
    return () => document.removeEventListener("keydown", onKey);
  }, [behaviour, width, height, mostZoom, room]);

  return (
    <div
      ref={stage}
      className="zoom-stage"
      onClick={(event) => {
        if (event.target === event.currentTarget) onClose();
      }}
    >
      <div ref={frame} className="box" data-testid="zoomed">
        {children}
      </div>
    </div>
  );
}
