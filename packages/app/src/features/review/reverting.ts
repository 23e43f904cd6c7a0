import { CallError } from "@aiwiki/client/call-error";
import { hunkLines, hunkText, withoutHunk } from "@aiwiki/protocol/diff/hunks";
import { endpoints } from "@aiwiki/protocol/endpoints";
import type { WikiNode } from "@aiwiki/protocol/nodes";
import type { Operation } from "@aiwiki/protocol/operations";
import type { Hunk, ReviewPage } from "@aiwiki/protocol/review";
import { t } from "i18next";
import { useRef, useState } from "react";
import { type Action, useAction } from "@/actions/use-action";
import { useWiki } from "@/data/current-wiki";
import { api } from "@/data/session";
import { newRequestId } from "@/device/request-id";
import { useAnnounce } from "@/features/node-actions/use-announce";

/** The edit that takes a hunk out of the node as it is now, or null if the hunk is no longer in it. */
export function reversalOf(hunk: Hunk, node: WikiNode): Operation | null {
  const at = { node_id: node.id, expected_version: node.version };
  if (hunk.field === "title") {
    const [title = ""] = hunkLines(hunk.before);
    return hunkText([node.title]) === hunk.after ? { op: "rename", ...at, title } : null;
  }
  const body_md = withoutHunk(node.body_md, hunk);
  return body_md === null ? null : { op: "rewrite", ...at, body_md };
}

/** Gives the edit to make of the page as it stands, or null if it no longer fits. */
export type Reversal = (node: WikiNode) => Operation | null;

/** Takes back parts of what was done to a page, as ordinary edits, one at a time. */
export function useReverting({ id: node_id, version }: ReviewPage): Action<Reversal> {
  const wiki_id = useWiki().wiki.id;
  const announce = useAnnounce();
  const asked = useRef<Reversal>(() => null);
  /** After a lost reply the page may already be without the hunk, so Retry sends this again. */
  const inDoubt = useRef<{ operations: Operation[]; request_id: string } | null>(null);
  const [written, setWritten] = useState(0);
  const { run, pending } = useAction(
    async () => {
      if (!inDoubt.current) {
        const operation = asked.current(await api().call(endpoints.readNode, { wiki_id, node_id }));
        if (!operation)
          throw new CallError("version_conflict", "The page has changed there.", null);
        inDoubt.current = { operations: [operation], request_id: newRequestId() };
      }
      return api().call(endpoints.applyChange, { wiki_id, verbatim: true, ...inDoubt.current });
    },
    {
      onSuccess({ change_id, nodes }) {
        setWritten(nodes[0]?.version ?? 0);
        announce(t("review:reverted"), change_id);
      },
    },
  );
  function revert(reversal: Reversal): void {
    asked.current = reversal;
    inDoubt.current = null;
    run();
  }
  // Until the list has caught up with a revert, the other hunks' lines are out of date.
  return { run: revert, pending: pending || version < written };
}
