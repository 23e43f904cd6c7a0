import type { MarkdownIt, StateCore } from "markdown-it";

const TASK_MARK = /^\[([ xX])\](?:\s+|$)/;

function markTasks(state: StateCore): void {
  state.tokens.forEach((token, index) => {
    const startsItem =
      state.tokens[index - 2]?.type === "list_item_open" &&
      state.tokens[index - 1]?.type === "paragraph_open";
    const mark = startsItem ? TASK_MARK.exec(token.content) : null;
    if (!mark) return;
    const box = new state.Token("task_box", "", 0);
    box.info = mark[1] === " " ? "open" : "done";
    token.content = token.content.slice(mark[0].length);
    token.children = [box];
  });
}

/** Starts a task's text with a `task_box` token, whose `info` is "open" or "done". */
export function taskRules(parser: MarkdownIt): void {
  parser.core.ruler.before("inline", "task_boxes", markTasks);
}
