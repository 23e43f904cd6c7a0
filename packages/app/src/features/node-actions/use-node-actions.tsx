import { router } from "expo-router";
import { t } from "i18next";
import FilePlus from "lucide-react-native/icons/file-plus";
import FolderInput from "lucide-react-native/icons/folder-input";
import History from "lucide-react-native/icons/history";
import Lock from "lucide-react-native/icons/lock";
import TextCursorInput from "lucide-react-native/icons/text-cursor-input";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useCallback, useState } from "react";
import type { MenuItem } from "@/components/ui/menu";
import { useWiki } from "@/data/current-wiki";
import { useOnline } from "@/data/online";
import { links } from "@/navigation/links";
import { AddSheet } from "./add-sheet";
import { DeleteSheet } from "./delete-sheet";
import { LockSheet } from "./lock-sheet";
import { MoveSheet } from "./move-sheet";
import { RenameSheet } from "./rename-sheet";
import type { Target } from "./target";

const EDITS = [
  { name: "addPage", icon: FilePlus, Sheet: AddSheet, onRoot: true },
  { name: "rename", icon: TextCursorInput, Sheet: RenameSheet, onRoot: true },
  { name: "move", icon: FolderInput, Sheet: MoveSheet, onRoot: false },
  { name: "lock", icon: Lock, Sheet: LockSheet, onRoot: true },
  { name: "delete", icon: Trash, Sheet: DeleteSheet, onRoot: false },
] as const;

/** The items of a node's menu, worded when it opens, and the sheets that they open. */
export function useNodeActions(): { itemsFor: (node: Target) => MenuItem[]; sheets: ReactNode } {
  const { wiki, canEdit, isOwner } = useWiki();
  const disabled = !useOnline();
  const [open, setOpen] = useState<{ edit: (typeof EDITS)[number]; node: Target } | null>(null);
  const itemsFor = useCallback(
    (node: Target): MenuItem[] => [
      ...EDITS.filter(
        ({ name, onRoot }) =>
          (name === "lock" ? isOwner : canEdit) && (onRoot || node.parent_id !== null),
      ).map((edit) => ({
        label: t(`nodeActions:${edit.name}`),
        icon: edit.icon,
        disabled,
        onPress: () => setOpen({ edit, node }),
      })),
      {
        label: t("page:history"),
        icon: History,
        disabled,
        onPress: () => router.push(links.history(wiki.id, node.id)),
      },
    ],
    [wiki.id, canEdit, isOwner, disabled],
  );
  const sheets = open && <open.edit.Sheet node={open.node} onClose={() => setOpen(null)} />;
  return { itemsFor, sheets };
}
