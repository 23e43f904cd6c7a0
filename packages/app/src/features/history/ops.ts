import type { ChangedNode, UndoneBy, Version, VersionOp } from "@aiwiki/protocol/history";
import type { ActorKind } from "@aiwiki/protocol/nodes";
import { t } from "i18next";
import type { LucideIcon } from "lucide-react-native";
import Bot from "lucide-react-native/icons/bot";
import Eraser from "lucide-react-native/icons/eraser";
import FilePlus from "lucide-react-native/icons/file-plus";
import FolderInput from "lucide-react-native/icons/folder-input";
import ListPlus from "lucide-react-native/icons/list-plus";
import Merge from "lucide-react-native/icons/merge";
import Pencil from "lucide-react-native/icons/pencil";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Split from "lucide-react-native/icons/split";
import TextCursorInput from "lucide-react-native/icons/text-cursor-input";
import Trash from "lucide-react-native/icons/trash";
import Undo from "lucide-react-native/icons/undo-2";
import User from "lucide-react-native/icons/user";
import { exactTime } from "@/i18n/time";

type Deed = VersionOp | "extend" | "erase" | "undo" | "mergeAway" | "takeIn" | "split";

/** What a step is called. Appends, erasures, undos, merges and splits are stored as plainer operations. */
export function deedOf(
  {
    op,
    part_of,
    added_lines,
    removed_lines,
  }: Pick<ChangedNode, "op" | "part_of" | "added_lines" | "removed_lines">,
  { is_undo, erased }: Pick<Version, "is_undo" | "erased">,
): Deed {
  if (erased !== null) return "erase";
  if (is_undo && op === "restore") return "undo";
  if (part_of === "merge" && op !== "move") return op === "delete" ? "mergeAway" : "takeIn";
  if (part_of === "split" && op === "rewrite") return "split";
  return op === "rewrite" && added_lines && removed_lines === 0 ? "extend" : op;
}

export function undoneText({ actor, created_at }: UndoneBy, language: string): string {
  return t("history:undoneBy", { name: actor.name, time: exactTime(created_at, language) });
}

export const DEED_ICONS: Record<Deed, LucideIcon> = {
  extend: ListPlus,
  erase: Eraser,
  undo: Undo,
  mergeAway: Merge,
  takeIn: Merge,
  split: Split,
  create: FilePlus,
  rewrite: Pencil,
  rename: TextCursorInput,
  move: FolderInput,
  delete: Trash,
  restore: RotateCcw,
};

export const ACTOR_ICONS: Record<ActorKind, LucideIcon> = { agent: Bot, user: User };

/** "v3 to v4" for the step that began at version 3. */
export function stepText(version: number): string {
  return version === 0 ? "v1" : t("step", { ns: "history", from: version, to: version + 1 });
}
