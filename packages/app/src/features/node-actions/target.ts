import type { OutlineNode } from "@aiwiki/protocol/nodes";

/** A node as the person saw it when they opened its menu. */
export type Target = Omit<OutlineNode, "depth">;

export interface NodeSheetProps {
  node: Target;
  onClose: () => void;
}
