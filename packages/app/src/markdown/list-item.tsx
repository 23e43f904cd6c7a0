import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ASTNode } from "react-native-markdown-display";
import { Box, Words } from "../components/ui/bare";
import { Icon } from "../components/ui/icon";
import { prose } from "./prose";

interface Props {
  node: ASTNode;
  list: ASTNode | undefined;
  children: ReactNode;
}

export function ListItem({ node, list, children }: Props): ReactNode {
  const first = node.children[0]?.children[0]?.children[0];
  const task = first?.type === "task_box";
  const ordered = list?.type === "ordered_list";
  return (
    <Box role="listitem" style={prose.item}>
      {(ordered || !task) && (
        <Words aria-hidden={!ordered} style={prose.marker}>
          {ordered ? `${Number(list.attributes.start ?? 1) + node.index}.` : "•"}
        </Words>
      )}
      {task && <TaskBox done={first.attributes.state === "done"} />}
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
