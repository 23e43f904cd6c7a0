import { Undrawable } from "../fault";

/** A whole line's pattern, and what to do with its groups. Those that took no part are "". */
export type LineRule = [pattern: RegExp, apply: (...groups: string[]) => void];

/** Walks through a diagram's text. What no rule takes is a fault, so nothing is left out unnoticed. */
export class Scanner {
  readonly #text: string;
  #at = 0;
  #statementAt = 0;

  constructor(text: string) {
    this.#text = text;
  }

  /** Takes what a sticky pattern matches here, and gives it with its groups. */
  take(pattern: RegExp): string[] | null {
    pattern.lastIndex = this.#at;
    const match = pattern.exec(this.#text);
    if (!match) return null;
    this.#at = pattern.lastIndex;
    return Array.from(match, (group) => group ?? "");
  }

  expect(pattern: RegExp): string[] {
    return this.take(pattern) ?? this.fail();
  }

  /** Goes to the next statement, and says whether there is one. */
  nextStatement(): boolean {
    this.take(/[\s;]*/y);
    if (this.#at >= this.#text.length) return false;
    this.#statementAt = this.#at;
    return true;
  }

  /** Gives the rest of the line, or of a `statement`, to the first rule that matches it. */
  applyLine(rules: readonly LineRule[], statement = /.*/y): void {
    const [rest = ""] = this.expect(statement);
    const line = rest.replace(/ ?;$/, "");
    for (const [pattern, apply] of rules) {
      const match = pattern.exec(line);
      if (match) return apply(...match.slice(1).map((group) => group ?? ""));
    }
    this.fail();
  }

  fail(): never {
    const line = this.#text.slice(0, this.#statementAt).split("\n").length;
    throw new Undrawable({ reason: "not_understood", line });
  }
}
