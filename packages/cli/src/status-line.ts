import { clearLine, cursorTo } from "node:readline";

export interface StatusLine {
  show(text: string): void;
  clear(): void;
}

/** Progress on stderr: one line that a terminal redraws, or a line now and then in a log. */
export function createStatusLine(output = process.stderr): StatusLine {
  const intervalMs = output.isTTY ? 100 : 5000;
  let shownAt = -Infinity;

  function clear(): void {
    if (!output.isTTY) return;
    cursorTo(output, 0);
    clearLine(output, 0);
  }

  return {
    clear,
    show(text) {
      if (performance.now() - shownAt < intervalMs) return;
      shownAt = performance.now();
      clear();
      output.write(output.isTTY ? text : `${text}\n`);
    },
  };
}

export function counted(count: number, noun: string): string {
  return `${count.toLocaleString("en")} ${noun}${count === 1 ? "" : "s"}`;
}
