// What a drawing thread runs. Only here are the libraries loaded, each when it is first needed.
import { createContext, Script } from "node:vm";
import type { Drawable } from "@aiwiki/protocol/drawings/drawables";
import { languageOf } from "@aiwiki/protocol/drawings/languages";
import { type Drawing, GAVE_UP, type TimedDrawing } from "./drawing";
import { Undrawable } from "./fault";

const DEADLINE_MS = 2000;

// Unlike ending the thread, a script's timeout leaves the libraries loaded.
const timed = new Script("work()");
const sandbox = createContext({});

async function prepare(part: Drawable): Promise<() => Drawing> {
  switch (part.kind) {
    case "code-block": {
      const { grammarOf } = await import("./code/grammars");
      const { colourCode } = await import("./code/colour-code");
      const language = languageOf(part.language);
      const grammar = language && (await grammarOf(language));
      return () => ({ runs: grammar ? colourCode(grammar, part.text) : "" });
    }
    case "diagram": {
      const { drawDiagram } = await import("./diagrams/draw-diagram");
      return () => ({ figure: drawDiagram(part.text) });
    }
    default: {
      const { typeset } = await import("./formulas/typeset");
      return () => typeset(part.tex, part.kind === "formula-block");
    }
  }
}

/** Gives up on work that passes its deadline. */
export function inTime(work: () => Drawing, deadlineMs = DEADLINE_MS): Drawing {
  sandbox["work"] = work;
  try {
    return timed.runInContext(sandbox, { timeout: deadlineMs });
  } catch (error) {
    return error instanceof Undrawable ? { fault: error.fault } : GAVE_UP;
  }
}

export default async function draw(part: Drawable): Promise<TimedDrawing> {
  const work = await prepare(part);
  const start = performance.now();
  return { drawing: inTime(work), tookMs: performance.now() - start };
}
