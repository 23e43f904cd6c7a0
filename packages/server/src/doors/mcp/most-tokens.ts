// Three small letters, but for the rarest, are at most two tokens. So are a space and two of them.
// The other stretches are whole tokens.
const SAVES_A_TOKEN =
  /[ a-ik-pr-wy][a-ik-pr-wy]{2}|(?<!\p{N})\d\d| \[(?=[a-f])| v(?=\d)|(?<=\d)\]\n(?= )/gu;

/** The most o200k tokens that a text can take, with no tokenizer: a token is at least a byte. */
export function mostTokens(text: string): number {
  return Buffer.byteLength(text) - (text.match(SAVES_A_TOKEN)?.length ?? 0);
}

/** As much of a text's start as is sure to fit. */
export function cutToTokens(text: string, tokens: number): string {
  let start = "";
  for (const character of text) {
    if (mostTokens(start + character) > tokens) return `${start}…`;
    start += character;
  }
  return text;
}
