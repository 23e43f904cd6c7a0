import type { ListItem } from "@aiwiki/protocol/presentation/model";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Box, Words } from "@/components/ui/bare";
import { Icon } from "@/components/ui/icon";
import { prose } from "./prose";

interface Props {
  task: ListItem["task"];
  /** Null for a bullet. */
  number: number | null;
  children: ReactNode;
}

export function ListItemView({ task, number, children }: Props): ReactNode {
  const ordered = number !== null;
  return (
    <Box role="listitem" style={prose.item}>
      {(ordered || !task) && (
        <Words aria-hidden={!ordered} style={prose.marker}>
          {ordered ? `${number}.` : "•"}
        </Words>
      )}
      {task && <TaskBox done={task === "done"} />}
      <Box style={prose.itemBody}>{children}</Box>
    </Box>
  );
}

function TaskBox({ done }: { done: boolean }): ReactNode {
  const { t } = useTranslation("markdown");
  return (
    <Box accessible role="img" aria-label={t(done ? "done" : "toDo")} style={prose.taskBox}>
      <Icon icon={done ? SquareCheck : Square} tone={done ? "link" : "quiet"} />
    </Box>
  );
}
