import type { StateCore, Token } from "markdown-it";

type Maker = Pick<StateCore, "Token">;

export function newToken(state: Maker, type: string, fields: Partial<Token> = {}): Token {
  return Object.assign(new state.Token(type, "", 0), fields);
}

/** A `paragraph`, `title` or other holder of markdown that is yet to be parsed. */
export function holderOf(
  state: Maker,
  kind: string,
  content: string,
  fields: Partial<Token> = {},
): Token[] {
  const level = fields.level ?? 0;
  return [
    newToken(state, `${kind}_open`, { ...fields, nesting: 1 }),
    newToken(state, "inline", { content, children: [], level: level + 1 }),
    newToken(state, `${kind}_close`, { nesting: -1, level }),
  ];
}
