/** Where each `<!-- … -->` starts and ends, in code too. */
export function commentRanges(text: string): [start: number, end: number][] {
  const ranges: [number, number][] = [];
  for (let start = text.indexOf("<!--"); start !== -1;) {
    const end = text.indexOf("-->", start + 2);
    if (end === -1) break;
    ranges.push([start, end + 3]);
    start = text.indexOf("<!--", end + 3);
  }
  return ranges;
}

export function withoutComments(text: string): string {
  let [kept, from] = ["", 0];
  for (const [start, end] of commentRanges(text)) {
    kept += text.slice(from, start);
    from = end;
  }
  return kept + text.slice(from);
}

/** The offsets of the line ends inside comments. To cut the text at one would show the comment. */
export function commentedLineEnds(text: string): Set<number> {
  const offsets = new Set<number>();
  for (const [start, end] of commentRanges(text)) {
    for (const { index } of text.slice(start, end).matchAll(/\n/g)) offsets.add(start + index);
  }
  return offsets;
}
