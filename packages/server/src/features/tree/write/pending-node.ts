import type { VersionOp } from "@aiwiki/protocol/history";
import { differenceOf } from "../versions/difference";
import type { NodeText } from "../versions/read-texts";
import type { LineCounts } from "./measure-step";
import type { Step } from "./step";

// A version's body is stored whole once the differences since the last whole one cost as much
// as it does. So whole bodies take no more room than those differences and their rows, and no
// version costs more to read than about twice its body.

/** What a version's row counts for, in bytes, beside its difference. */
const ROW_COST = 128;
/** What the differences of even the shortest body may cost. */
export const LEAST_ALLOWANCE = 48 * ROW_COST;

export interface StepFacts extends LineCounts {
  /** The step's number within its change. */
  step: number;
  has_credential: boolean;
}

/** What a step's row holds that the stored node cannot supply. */
interface PendingVersion extends StepFacts {
  op: VersionOp;
  /** The body before the step in terms of the body after it, as JSON. Null where they are the same. */
  difference: string | null;
}

function toVersion({ op, text, bodyBefore }: Step, facts: StepFacts): PendingVersion {
  const changesBody = text !== undefined && bodyBefore !== undefined;
  const difference = changesBody ? JSON.stringify(differenceOf(bodyBefore, text.body_md)) : null;
  return { ...facts, op, difference };
}

function costOf({ difference }: PendingVersion): number {
  return ROW_COST + Buffer.byteLength(difference ?? "");
}

/**
 * One node's steps that are not saved yet: any one step, and the edits of its text that followed.
 * The node is then written, parsed and indexed once for all of them.
 */
export class PendingNode {
  readonly first: Step & PendingVersion;
  readonly later: (PendingVersion & { title_before: string })[] = [];
  readonly firstCost: number;
  laterCost = 0;
  /** Its text after all the steps, and what that links to, as in `Step`. */
  text: NodeText | undefined;
  links: string[] | undefined;
  writesBody: boolean;

  constructor(step: Step, facts: StepFacts) {
    this.first = { ...step, ...toVersion(step, facts), bodyBefore: undefined };
    this.firstCost = costOf(this.first);
    this.text = step.text;
    this.links = step.links;
    this.writesBody = step.op === "create" || step.bodyBefore !== undefined;
  }

  /** Takes in a further step, or says that the node must be saved before it. */
  absorb(step: Step, facts: StepFacts): boolean {
    const isEdit = step.op === "rewrite" || step.op === "rename";
    if (!isEdit || step.partOf || !this.text) return false;
    // Only the first step's version can be stored whole.
    if (this.laterCost > Math.max(LEAST_ALLOWANCE, this.text.body_md.length)) return false;
    const version = toVersion(step, facts);
    this.later.push({ ...version, title_before: this.text.title });
    this.laterCost += costOf(version);
    this.text = step.text;
    if (step.bodyBefore !== undefined) {
      this.writesBody = true;
      this.links = step.links;
    }
    return true;
  }

  /** About how much text it holds. */
  get size(): number {
    return (this.text?.body_md.length ?? 0) + this.firstCost + this.laterCost;
  }
}
