import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { useWide } from "@/styles/use-wide";

interface Props {
  icon: LucideIcon;
  label: string;
  disabled: boolean;
  onPress: () => void;
}

/** A phone has room for the icons alone. */
export function ToolButton(props: Props): ReactNode {
  return useWide() ? <Button compact kind="ghost" {...props} /> : <IconButton {...props} />;
}
