import type { WikiNode } from "@aiwiki/protocol/nodes";
import { router, useIsFocused } from "expo-router";
import FilePen from "lucide-react-native/icons/file-pen";
import Trash from "lucide-react-native/icons/trash";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Banner } from "../components/ui/banner";
import { Button } from "../components/ui/button";
import { Screen } from "../components/ui/screen";
import { useWiki } from "../data/current-wiki";
import { useOnline } from "../data/online";
import { onShortcut } from "../device/shortcut";
import { titleError } from "../node-actions/title-rule";
import type { NodeText } from "../node-actions/write-node";
import { goBack, links } from "../shell/links";
import { ConflictView } from "./conflict-view";
import { bodyProblem, conflictsWith, type Draft, isEdited } from "./draft";
import { SourceForm } from "./source-form";
import { useDraft } from "./use-draft";
import { useSave } from "./use-save";

interface Props {
  nodeId: string;
  initial: Draft;
  /** The node as the server has it now, if that is known. */
  live: WikiNode | undefined;
  deleted: boolean;
}

export function Editor({ nodeId, initial, live, deleted }: Props): ReactNode {
  const { t } = useTranslation(["editor", "page", "common"]);
  const { wiki } = useWiki();
  const online = useOnline();
  const focused = useIsFocused();
  const editing = useDraft(nodeId, initial);
  const { draft } = editing;
  const [conflict, setConflict] = useState<NodeText | null>(null);
  const [submitted, setSubmitted] = useState(false);
  const { save, saveAsNew } = useSave(nodeId, editing, compare);
  const action = deleted ? saveAsNew : save;
  const shownConflict = deleted ? null : conflict;
  const valid = titleError(draft.title) === null && bodyProblem(draft.body_md) === null;
  const page = links.page(wiki.id, nodeId);

  function compare({ title, body_md, version }: NodeText): void {
    Keyboard.dismiss();
    setConflict({ title, body_md, version });
  }

  function submit(): void {
    setSubmitted(true);
    if (valid && online) action.run(draft);
  }

  function discard(): void {
    editing.discard(() => router.push(links.editSource(wiki.id, nodeId)));
    goBack(page);
  }

  useEffect(() => (focused && !shownConflict ? onShortcut("s", submit) : undefined));

  const discardButton = (
    <Button
      compact
      kind="ghost"
      label={t("discard")}
      aria-label={t("discardDraft")}
      disabled={action.pending}
      onPress={discard}
    />
  );

  function notice(): ReactNode {
    if (editing.unstored)
      return <Banner edgeToEdge icon={TriangleAlert} title={t("draftNotStored")} />;
    if (deleted)
      return <Banner edgeToEdge icon={Trash} title={t("deletedDraft")} action={discardButton} />;
    if (live && live.version > draft.base.version && conflictsWith(draft, live) && !save.pending) {
      return (
        <Banner
          edgeToEdge
          icon={TriangleAlert}
          title={t("changedBy", { name: live.updated_by.name })}
          action={
            <Button compact kind="outline" label={t("compare")} onPress={() => compare(live)} />
          }
        />
      );
    }
    return isEdited(initial) && <Banner edgeToEdge icon={FilePen} title={t("resumed")} />;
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
            onPress={() => setConflict(null)}
          />
        ) : (
          <>
            {isEdited(draft) && !deleted && discardButton}
            <Button
              compact
              kind="primary"
              label={t(deleted ? "saveAsNew" : "common:save")}
              pending={action.pending}
              disabled={!online}
              onPress={submit}
            />
          </>
        )
      }
    >
      {shownConflict ? (
        <ConflictView
          current={shownConflict}
          mine={draft}
          pending={save.pending}
          canSave={online && valid}
          onKeepMine={() => save.run({ ...draft, base: shownConflict })}
          onDiscard={discard}
        />
      ) : (
        <>
          {notice()}
          <SourceForm
            text={draft}
            titleError={submitted ? titleError(draft.title) : null}
            onChange={editing.edit}
          />
        </>
      )}
    </Screen>
  );
}
