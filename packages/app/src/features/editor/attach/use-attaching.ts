import { useIsFocused } from "expo-router";
import { t } from "i18next";
import { useEffect, useEffectEvent, useLayoutEffect, useState } from "react";
import { showToast } from "@/components/ui/toast-store";
import { useWiki } from "@/data/current-wiki";
import type { Editing } from "../use-draft";
import { insertMarkers, type Marker, markersIn, replaceMarker } from "./markers";
import type { FileToAttach } from "./pick-files";
import {
  dropUpload,
  setStatus,
  startUpload,
  takeOverUploads,
  type Upload,
  useUploads,
} from "./uploads";

export interface Attaching {
  /** This page's uploads that are not yet part of its text. */
  uploads: Upload[];
  /** The markers whose upload ended with the app, or runs in another tab. */
  orphans: Marker[];
  saveWaits: boolean;
  start: (file: FileToAttach) => Marker;
  insert: (markers: Marker[], caret: number | undefined) => { body: string; caret: number };
  /** Stops an upload, and takes its marker out of the text. */
  remove: (marker: Marker) => void;
  dropAll: () => void;
  /** False while the text holds a marker. `onReady` then follows, unless an upload has failed. */
  readyToSave: () => boolean;
}

/** Joins a page's uploads to the text being edited. */
export function useAttaching(nodeId: string, editing: Editing, onReady: () => void): Attaching {
  const { wiki } = useWiki();
  const focused = useIsFocused();
  const all = useUploads((state) => state.uploads);
  const [saveWaits, setSaveWaits] = useState(false);
  const { body_md, base } = editing.draft;
  const marked = markersIn(body_md)
    // One that the saved page holds is somebody's text.
    .filter(({ text }) => !base.body_md.includes(text))
    .map((marker) => ({ marker, status: all.find((it) => it.marker.id === marker.id)?.status }));
  const stuck = marked.some(({ status }) => !status || status.kind === "failed");
  const uploads = all.filter(
    ({ nodeId: id, marker, status }) =>
      (id === nodeId || body_md.includes(marker.text)) &&
      !(status.kind === "stored" && status.placed),
  );

  useEffect(() => (focused ? takeOverUploads(nodeId) : undefined), [focused, nodeId]);

  function replace(marker: Marker, text: string): void {
    editing.edit({ body_md: replaceMarker(editing.latest().body_md, marker, text) });
  }

  // One at a time, so that the caret can follow each.
  useLayoutEffect(() => {
    const next = marked.find(({ status }) => status?.kind === "stored");
    if (!focused || next?.status?.kind !== "stored") return;
    replace(next.marker, next.status.markdown);
    setStatus(next.marker.id, { ...next.status, placed: true });
  });

  const due = saveWaits && focused && (stuck || marked.length === 0);
  const endWait = useEffectEvent(() => {
    setSaveWaits(false);
    onReady();
  });
  useEffect(() => {
    // oxlint-disable-next-line react/set-state-in-effect -- The wait ends as the save is sent.
    if (due) endWait();
  }, [due]);

  return {
    uploads,
    orphans: [
      ...new Map(
        marked.flatMap(({ marker, status }) => (status ? [] : [[marker.id, marker]])),
      ).values(),
    ],
    saveWaits,
    start: (file) => startUpload(wiki.id, nodeId, file),
    insert(markers, caret) {
      const inserted = insertMarkers(editing.latest().body_md, caret, markers);
      editing.edit({ body_md: inserted.body });
      return inserted;
    },
    remove(marker) {
      dropUpload(marker.id);
      replace(marker, "");
    },
    dropAll() {
      setSaveWaits(false);
      for (const { marker } of uploads) dropUpload(marker.id);
    },
    readyToSave() {
      if (stuck) showToast({ text: t("notSaved", { ns: "attach" }), failed: true });
      else setSaveWaits(marked.length > 0);
      return marked.length === 0;
    },
  };
}
