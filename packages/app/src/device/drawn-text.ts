/** What a browser's nodes and React Native's have in common. */
export interface TreeNode<Self> {
  nodeType: number;
  textContent: string | null;
  childNodes: ArrayLike<Self>;
}

/** Picks a character of a text by its offset, or none. */
export type PickCharacter = (text: string) => number | null;

const TEXT_NODE = 3;

/**
 * Has `pick` choose from the text under `root`, in which each paragraph is a line, and gives the
 * text node that holds its choice.
 */
export function findCharacter<Node extends TreeNode<Node>>(
  root: Node,
  isInline: (element: Node) => boolean,
  pick: PickCharacter,
): { node: Node; offset: number } | null {
  let text = "";
  const pieces: { node: Node; start: number }[] = [];
  function read(node: Node): void {
    if (node.nodeType === TEXT_NODE) {
      pieces.push({ node, start: text.length });
      text += node.textContent;
      return;
    }
    const edge = isInline(node) ? "" : "\n";
    text += edge;
    Array.from(node.childNodes).forEach(read);
    text += edge;
  }
  read(root);
  const offset = pick(text) ?? -1;
  const piece = pieces.filter(({ start }) => start <= offset).at(-1);
  return piece ? { node: piece.node, offset: offset - piece.start } : null;
}
