import type { Token } from "markdown-it";

/** An opening token with all that lies before its closing one, or a token that stands alone. */
export interface Element {
  token: Token;
  inner: Element[];
}

export function nest(tokens: readonly Token[]): Element[] {
  const outermost: Element[] = [];
  const open: Element[] = [];
  for (const token of tokens) {
    if (token.nesting === -1) {
      open.pop();
      continue;
    }
    const element = { token, inner: [] };
    (open.at(-1)?.inner ?? outermost).push(element);
    if (token.nesting === 1) open.push(element);
  }
  return outermost;
}
