import { CallError } from "@aiwiki/client/call-error";
import { LIMITS } from "@aiwiki/protocol/limits";
import type { WikiNode } from "@aiwiki/protocol/nodes";
import type { Operation } from "@aiwiki/protocol/operations";
import type { ChangeSender } from "./change-sender";
import type { FileSender } from "./file-sender";
import { ImportError } from "./import-error";
import type { ImportPlan } from "./plan";
import type { FileNotice, LocalFile } from "./source";
import { isFile, type LinkTarget, type PlannedLink, type PlannedNode } from "./tree";
import { fitsWithLinks, standInId, writeLinks } from "./write-links";

export type UploadStep = "attaching" | "adding" | "linking";

interface Rewrite {
  node: PlannedNode;
  version: number;
  title?: string;
}

// A larger change is no faster, and keeps the wiki's other writers waiting for longer.
const BATCH_CHARACTERS = 512 * 1024;

/** Packs groups into changes, and cuts a group only where it is too large for one. */
function* inBatches<Item>(groups: Item[][], sizeOf: (item: Item) => number): Generator<Item[]> {
  let batch: Item[] = [];
  let size = 0;
  function lacksRoomFor(items: Item[]): boolean {
    const total = items.reduce((sum, item) => sum + sizeOf(item), size);
    return batch.length + items.length > LIMITS.operationsPerChange || total > BATCH_CHARACTERS;
  }
  for (const group of groups) {
    for (const [index, item] of group.entries()) {
      if (batch.length > 0 && lacksRoomFor(index === 0 ? group : [item])) {
        yield batch;
        batch = [];
        size = 0;
      }
      batch.push(item);
      size += sizeOf(item);
    }
  }
  if (batch.length > 0) yield batch;
}

/**
 * Writes a plan to the wiki. A link to a node of a later change goes in as the file has it, and a
 * second pass makes a node link of it.
 */
export class Upload {
  added = 0;
  attached = 0;
  readonly skipped: FileNotice[] = [];
  readonly warnings: FileNotice[] = [];
  readonly #ids = new Map<LinkTarget, string>();
  readonly #rewrites: Rewrite[] = [];
  readonly #send: ChangeSender;
  readonly #sendFile: FileSender;
  readonly #target: WikiNode;

  constructor(send: ChangeSender, sendFile: FileSender, target: WikiNode) {
    this.#send = send;
    this.#sendFile = sendFile;
    this.#target = target;
  }

  async run(
    { pages, attachments, exportedRoot }: ImportPlan,
    onProgress: (step: UploadStep, done: number, total: number) => void,
  ): Promise<void> {
    if (exportedRoot) this.#placeRoot(exportedRoot);
    const groups = pages.map(({ nodes }) => nodes.filter((node) => !this.#ids.has(node)));
    const nodes = groups.flat();
    this.#checkDepth(nodes, exportedRoot);
    for (const [index, file] of attachments.entries()) {
      await this.#attach(file);
      onProgress("attaching", index + 1, attachments.length);
    }
    for (const page of pages) for (const node of page.nodes) this.#unlinkSkippedFiles(node);
    for (const batch of inBatches(groups, (node) => node.body.length)) {
      await this.#add(batch, exportedRoot);
      onProgress("adding", this.added, nodes.length);
    }
    let linked = 0;
    for (const batch of inBatches([this.#rewrites], ({ node }) => node.body.length)) {
      linked += batch.length;
      await this.#rewrite(batch);
      onProgress("linking", linked, this.#rewrites.length);
    }
  }

  /** An exported root becomes the target, unless both have text: then it is added beside its children. */
  #placeRoot(root: PlannedNode): void {
    const { id, version, body_md, parent_id, child_count } = this.#target;
    if (root.body !== "" && body_md !== "") return;
    this.#ids.set(root, id);
    if (body_md !== "") return;
    const isNewWiki = parent_id === null && child_count === 0;
    this.#rewrites.push({ node: root, version, ...(isNewWiki && { title: root.title }) });
  }

  #checkDepth(nodes: PlannedNode[], root: PlannedNode | null): void {
    const room = LIMITS.treeDepth - this.#target.path.length + (root ? 1 : 0);
    const tooDeep = nodes.find(({ depth }) => depth > room);
    if (!tooDeep) return;
    throw new ImportError(
      `${tooDeep.path} would be more than ${LIMITS.treeDepth} levels deep. Flatten its folders.`,
    );
  }

  async #attach(file: LocalFile): Promise<void> {
    const sent = await this.#sendFile(file);
    if ("reason" in sent) return void this.skipped.push(sent);
    this.#ids.set(file, sent.id);
    this.attached += 1;
  }

  /** Such a link stays as written. In an exported node too full for its path, it leads to no file. */
  #unlinkSkippedFiles(node: PlannedNode): void {
    const isSkipped = ({ target }: PlannedLink): boolean =>
      isFile(target) && !this.#ids.has(target);
    if (!node.links.some(isSkipped)) return;
    const kept = node.links.filter((link) => !isSkipped(link));
    if (fitsWithLinks(node.body, kept)) node.links = kept;
  }

  #idOf(target: LinkTarget): string | undefined {
    return this.#ids.get(target) ?? (isFile(target) ? standInId(target) : undefined);
  }

  async #add(batch: PlannedNode[], root: PlannedNode | null): Promise<void> {
    const refs = new Map<LinkTarget, string>(
      batch.map((node, index) => [node, `@import-${index}`]),
    );
    const idOf = (target: LinkTarget): string | undefined => this.#idOf(target) ?? refs.get(target);
    const unfinished = new Set(batch.filter(({ links }) => links.some((l) => !idOf(l.target))));

    const fitsMeanwhile = ({ body, links }: PlannedNode): boolean =>
      fitsWithLinks(
        body,
        links.filter(({ target }) => idOf(target)),
      );

    const outcomes = await this.#send(
      batch.map((node): Operation => ({
        op: "add",
        ref: refs.get(node),
        parent_id: node.parent && node.parent !== root ? idOf(node.parent) : this.#target.id,
        title: node.title,
        body_md:
          unfinished.has(node) && !fitsMeanwhile(node)
            ? ""
            : writeLinks(node.body, node.links, idOf),
      })),
    );
    outcomes.forEach(({ id, version }, index) => {
      const node = batch[index];
      if (!node) return;
      this.#ids.set(node, id);
      if (unfinished.has(node)) this.#rewrites.push({ node, version });
    });
    this.added += batch.length;
  }

  async #rewrite(batch: Rewrite[]): Promise<void> {
    try {
      await this.#send(
        batch.map(({ node, version, title }) => ({
          op: "rewrite",
          node_id: this.#ids.get(node) ?? "",
          expected_version: version,
          title,
          body_md: writeLinks(node.body, node.links, (target) => this.#idOf(target)),
        })),
      );
    } catch (error) {
      const wasEdited =
        error instanceof CallError && ["version_conflict", "node_deleted"].includes(error.code);
      const edited = wasEdited ? batch[error.details.operation ?? 0] : undefined;
      if (!edited) throw error;
      const reason = `"${edited.node.title}" was edited during the import, and is left as it is`;
      this.warnings.push({ path: edited.node.path, reason });
      if (batch.length > 1) await this.#rewrite(batch.filter((rewrite) => rewrite !== edited));
    }
  }
}
