import type { Operation } from "@aiwiki/protocol/operations";
import type { StoredNode } from "./stored-tree";

export type ModelNode = Pick<
  StoredNode,
  "id" | "parent_id" | "title" | "body_md" | "version" | "deleted_with" | "merged_into"
>;

type Slot = { after_id?: string | undefined; before_id?: string | undefined };

export interface Snapshot extends ModelNode {
  /** Only for a move: the sibling that it followed, or null. */
  followed?: string | null;
}

const LIVE = { deleted_with: null, merged_into: null };

export class Refused extends Error {}

function newNode(id = "", title = "", body_md = ""): ModelNode {
  return { id, parent_id: null, title, body_md, version: 1, ...LIVE };
}

/** The rules of a wiki, written as plainly as possible, to check the real one against. */
export class ModelWiki {
  /** Siblings stand in their order, deleted ones among them. */
  nodes: ModelNode[];
  /** The states that operations left behind, by node id and version. */
  snapshots = new Map<string, Snapshot>();

  constructor(nodes: readonly ModelNode[]) {
    this.nodes = nodes.map(
      ({ id, parent_id, title, body_md, version, deleted_with, merged_into }) => ({
        id,
        parent_id,
        title,
        body_md,
        version,
        deleted_with,
        merged_into,
      }),
    );
  }

  copy(nodes: readonly ModelNode[] = this.nodes): ModelWiki {
    return Object.assign(new ModelWiki(nodes), { snapshots: new Map(this.snapshots) });
  }

  get root(): ModelNode {
    return this.find(this.#children(null)[0]?.id);
  }

  snapshot(id: string, version: number): Snapshot | undefined {
    return this.snapshots.get(`${id} ${version}`);
  }

  /** The wiki after an undo, which the model takes as it finds it. */
  afterUndo(nodes: readonly ModelNode[], movedIds: ReadonlySet<string>): ModelWiki {
    const next = this.copy(nodes);
    for (const node of this.nodes) {
      if (next.find(node.id).version === node.version) continue;
      const snapshot = movedIds.has(node.id) ? this.#withPlace(node) : { ...node };
      next.snapshots.set(`${node.id} ${node.version}`, snapshot);
    }
    return next;
  }

  /** Throws `Refused` where the real wiki must refuse. Versions are taken to be current. */
  apply(operation: Operation, newIds: readonly string[]): void {
    if (operation.op === "add") {
      const node = newNode(newIds[0], operation.title, operation.body_md ?? "");
      return this.#place(node, this.#live(operation.parent_id), operation);
    }
    if (operation.op === "replace") return this.#replace(operation);
    if (operation.op === "restore")
      return this.#restore(this.find(operation.node_id), operation.version);
    const node = this.#live(operation.node_id);
    if (operation.op === "move")
      return this.#move(node, this.#live(operation.parent_id), operation);
    if (operation.op === "merge")
      return this.#merge(node, this.#live(operation.into_id), operation.drop_body);
    if (operation.op === "split") return this.#split(node, newIds);
    if (operation.op === "delete") {
      const doomed = this.liveSubtree(node);
      if (node.parent_id === null || (doomed.length > 1 && !operation.recursive))
        throw new Refused();
      for (const each of doomed) this.#step(each, { deleted_with: node.id });
      return;
    }
    const title = ("title" in operation && operation.title) || node.title;
    const body_md = bodyAfter(node.body_md, operation);
    if (title !== node.title || body_md !== node.body_md) this.#step(node, { title, body_md });
  }

  find(id: string | null | undefined): ModelNode {
    const node = this.nodes.find((candidate) => candidate.id === id);
    if (!node) throw new Refused();
    return node;
  }

  #live(id: string | undefined): ModelNode {
    const node = this.find(id);
    if (node.deleted_with !== null) throw new Refused();
    return node;
  }

  #children(parentId: string | null): ModelNode[] {
    return this.nodes.filter(({ parent_id }) => parent_id === parentId);
  }

  subtree(node: ModelNode): ModelNode[] {
    return [node, ...this.#children(node.id).flatMap((child) => this.subtree(child))];
  }

  liveSubtree(node: ModelNode): ModelNode[] {
    return this.subtree(node).filter(({ deleted_with }) => deleted_with === null);
  }

  #withPlace(node: ModelNode): Snapshot {
    const siblings = this.#children(node.parent_id);
    return { ...node, followed: siblings[siblings.indexOf(node) - 1]?.id ?? null };
  }

  #step(node: ModelNode, changes: Partial<ModelNode>, snapshot: Snapshot = { ...node }): void {
    this.snapshots.set(`${node.id} ${node.version}`, snapshot);
    Object.assign(node, changes, { version: node.version + 1 });
  }

  #place(node: ModelNode, parent: ModelNode, { after_id, before_id }: Slot): void {
    const siblingId = after_id ?? before_id;
    if (siblingId !== undefined && this.#live(siblingId).parent_id !== parent.id)
      throw new Refused();
    if (siblingId !== node.id)
      this.#insert(node, parent, (others) =>
        siblingId
          ? others.findIndex(({ id }) => id === siblingId) + (after_id ? 1 : 0)
          : others.length,
      );
  }

  #insert(node: ModelNode, parent: ModelNode, indexAmong: (others: ModelNode[]) => number): void {
    const others = this.nodes.filter((other) => other !== node);
    this.nodes = others.toSpliced(indexAmong(others), 0, node);
    node.parent_id = parent.id;
  }

  /** Runs a placing, and takes it back unless it changed the parent or the order of the live siblings. */
  #relocate(node: ModelNode, placing: () => void, always = false): Snapshot | undefined {
    const { nodes } = this;
    const snapshot = this.#withPlace(node);
    const order = (): string =>
      this.#children(node.parent_id)
        .filter((each) => each === node || !each.deleted_with)
        .map(({ id }) => id)
        .join() + node.parent_id;
    const before = order();
    placing();
    if (always || order() !== before) return snapshot;
    this.nodes = nodes;
    return undefined;
  }

  #move(node: ModelNode, parent: ModelNode, slot: Slot): void {
    if (this.subtree(node).includes(parent)) throw new Refused();
    const snapshot = this.#relocate(node, () => this.#place(node, parent, slot));
    if (snapshot) this.#step(node, {}, snapshot);
  }

  #replace({ under_id, find, replace }: Extract<Operation, { op: "replace" }>): void {
    for (const node of this.liveSubtree(this.#live(under_id))) {
      const [title, body_md] = [
        node.title.replaceAll(find, replace),
        node.body_md.replaceAll(find, replace),
      ];
      if (title !== node.title || body_md !== node.body_md) this.#step(node, { title, body_md });
    }
  }

  #merge(node: ModelNode, survivor: ModelNode, dropsBody = false): void {
    if (this.subtree(node).includes(survivor)) throw new Refused();
    const isHeld = `\n${survivor.body_md}\n`.includes(`\n${node.body_md}\n`);
    const bodies = [survivor.body_md, dropsBody || isHeld ? "" : node.body_md];
    this.#step(survivor, { body_md: bodies.filter(Boolean).join("\n\n") });
    for (const child of this.#children(node.id).filter(({ deleted_with }) => !deleted_with))
      this.#move(child, survivor, {});
    this.#step(node, { deleted_with: node.id, merged_into: survivor.id });
  }

  #split(node: ModelNode, newIds: readonly string[]): void {
    const [opening = "", ...sections] = node.body_md.split(/^## /m);
    if (sections.length === 0) throw new Refused();
    this.#step(node, { body_md: opening.trimEnd() });
    for (const [index, section] of sections.entries()) {
      const [title, ...lines] = section.split("\n");
      this.#insert(newNode(newIds[index], title, lines.join("\n").trim()), node, () => index);
    }
  }

  #restore(node: ModelNode, version: number): void {
    const old = this.snapshot(node.id, version);
    if (!old) throw new Refused();
    const below = this.subtree(node).filter(
      (each) =>
        each !== node && node.deleted_with !== null && each.deleted_with === node.deleted_with,
    );
    const isRevival = node.deleted_with !== null && version === node.version - 1;
    const goesBack =
      !isRevival &&
      old.followed !== undefined &&
      !this.subtree(node).includes(this.find(old.parent_id));
    const followsDeleted =
      goesBack &&
      this.find(old.parent_id).deleted_with === null &&
      this.#children(old.parent_id).some(
        ({ id, deleted_with }) => id === old.followed && deleted_with,
      );
    const placing = (): void => {
      if (node.parent_id === null) return;
      const parent = this.find(goesBack ? old.parent_id : node.parent_id);
      if (parent.deleted_with !== null) this.#insert(node, this.root, (others) => others.length);
      else if (goesBack && old.followed === null) this.#insert(node, parent, () => 0);
      else if (goesBack)
        this.#insert(
          node,
          parent,
          (others) =>
            others.findIndex(
              ({ id, parent_id }) => id === old.followed && parent_id === parent.id,
            ) + 1 || others.length,
        );
    };
    const snapshot = this.#relocate(node, placing, followsDeleted);
    this.#step(node, { title: old.title, body_md: old.body_md, ...LIVE }, snapshot);
    for (const each of below) this.#step(each, LIVE);
  }
}

function bodyAfter(body: string, operation: Operation): string {
  if (operation.op === "rewrite") return operation.body_md;
  if (operation.op === "append")
    return body === "" ? operation.text : `${body}\n\n${operation.text}`;
  if (operation.op !== "patch") return body;
  return operation.edits.reduce((text, { find, replace }) => {
    if (text.split(find).length !== 2) throw new Refused();
    return text.split(find).join(replace);
  }, body);
}
