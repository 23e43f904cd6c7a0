import { endpoints } from "@aiwiki/protocol/endpoints";
import { useIsFocused } from "expo-router";
import FilePen from "lucide-react-native/icons/file-pen";
import Trash from "lucide-react-native/icons/trash";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { useWiki } from "@/data/current-wiki";
import { failureCode } from "@/data/failure";
import { useOnline } from "@/data/online";
import { useRead } from "@/data/queries";
import { onFirstTap } from "@/device/second-tap";
import { onShortcut } from "@/device/shortcut";
import {
  bodyProblem,
  conflictsWith,
  type Draft,
  isEdited,
  rebased,
  sameText,
} from "@/features/drafts/draft";
import { titleError } from "@/features/node-actions/title-rule";
import type { NodeText } from "@/features/node-actions/write-node";
import { goBack, links } from "@/navigation/links";
import { useAttaching } from "./attach/use-attaching";
import { ConflictView } from "./conflict-view";
import { SourceForm } from "./source-form";
import { type Start, useDraft } from "./use-draft";
import { useOnLeaving } from "./use-on-leaving";
import { useSave } from "./use-save";

/** The two sides as they were when compared. */
interface Conflict {
  current: NodeText;
  mine: Draft;
  cause: "conflict" | "putBack";
}

interface Props {
  /** The page that the editor was opened on. */
  nodeId: string;
  start: Start;
  /** "Save as new page" has made this page. */
  onAdded: (nodeId: string) => void;
}

export function Editor({ nodeId, start, onAdded }: Props): ReactNode {
  const { t } = useTranslation(["editor", "page", "common"]);
  const { wiki } = useWiki();
  const online = useOnline();
  const focused = useIsFocused();
  const editing = useDraft(nodeId, start);
  const { draft } = editing;
  const { data: live, error } = useRead(
    endpoints.readNode,
    { wiki_id: wiki.id, node_id: draft.added_id ?? nodeId },
    // The opening has just asked for it.
    { staleTime: Infinity },
  );
  const deleted = failureCode(error) === "node_deleted";
  const newer = !deleted && live && live.version > draft.base.version ? live : undefined;
  const [conflict, setConflict] = useState<Conflict | null>(
    start.against ? { current: start.against, mine: start.draft, cause: "putBack" } : null,
  );
  const [submitted, setSubmitted] = useState(false);
  const save = useSave({ nodeId, editing, deleted, onAdded, onConflict: compare, onRetry: submit });
  const attaching = useAttaching(nodeId, editing, submit);
  const shownConflict = deleted ? null : conflict;
  const valid = titleError(draft.title) === null && bodyProblem(draft.body_md) === null;
  const page = links.page(wiki.id, draft.added_id ?? nodeId);

  // Another tab may have saved this very text, or a save whose reply was lost.
  useOnLeaving(() => (newer && sameText(newer, draft) ? editing.settle() : editing.announce()));

  function compare(current: NodeText): void {
    Keyboard.dismiss();
    setConflict({ current, mine: editing.latest(), cause: "conflict" });
  }

  function submit(): void {
    setSubmitted(true);
    if (valid && attaching.readyToSave()) save.run();
  }

  function keepMine(current: NodeText): void {
    editing.edit(rebased(draft, current));
    submit();
  }

  const discard = onFirstTap(() => {
    attaching.dropAll();
    editing.discard();
    goBack(page);
  });

  useEffect(() => (focused && !shownConflict ? onShortcut("s", submit) : undefined));

  const discardButton = (
    <Button
      compact
      kind="ghost"
      label={t("discard")}
      aria-label={t("discardDraft")}
      disabled={save.pending}
      onPress={discard}
    />
  );

  function notice(): ReactNode {
    if (editing.unstored)
      return <Banner edgeToEdge icon={TriangleAlert} title={t("draftNotStored")} />;
    if (deleted)
      return <Banner edgeToEdge icon={Trash} title={t("deletedDraft")} action={discardButton} />;
    if (newer && conflictsWith(draft, newer) && !save.pending) {
      return (
        <Banner
          edgeToEdge
          icon={TriangleAlert}
          title={t("changedBy", { name: newer.updated_by.name })}
          action={
            <Button compact kind="outline" label={t("compare")} onPress={() => compare(newer)} />
          }
        />
      );
    }
    return start.resumed && <Banner edgeToEdge icon={FilePen} title={t("resumed")} />;
  }

  return (
    <Screen
      title={t("page:editSource")}
      back={page}
      actions={
        shownConflict ? (
          <Button
            compact
            kind="ghost"
            label={t("keepEditing")}
            disabled={save.pending}
            onPress={onFirstTap(() => setConflict(null))}
          />
        ) : (
          <>
            {isEdited(draft) && !deleted && discardButton}
            <Button
              compact
              kind="primary"
              label={t(deleted ? "saveAsNew" : "common:save")}
              pending={save.pending || attaching.saveWaits}
              disabled={!online}
              onPress={onFirstTap(submit)}
            />
          </>
        )
      }
    >
      {shownConflict ? (
        <ConflictView
          {...shownConflict}
          pending={save.pending}
          canSave={online && valid}
          onKeepMine={onFirstTap(() => keepMine(shownConflict.current))}
          onDiscard={discard}
        />
      ) : (
        <>
          {notice()}
          <SourceForm
            text={draft}
            titleError={submitted ? titleError(draft.title) : null}
            attaching={attaching}
            onChange={editing.edit}
          />
        </>
      )}
    </Screen>
  );
}
