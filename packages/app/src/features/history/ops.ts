import type { VersionOp } from "@aiwiki/protocol/history";
import type { ActorKind } from "@aiwiki/protocol/nodes";
import { t } from "i18next";
import type { LucideIcon } from "lucide-react-native";
import Bot from "lucide-react-native/icons/bot";
import FilePlus from "lucide-react-native/icons/file-plus";
import FolderInput from "lucide-react-native/icons/folder-input";
import Pencil from "lucide-react-native/icons/pencil";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import TextCursorInput from "lucide-react-native/icons/text-cursor-input";
import Trash from "lucide-react-native/icons/trash";
import User from "lucide-react-native/icons/user";

export const OP_ICONS: Record<VersionOp, LucideIcon> = {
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
