import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { useWiki } from "@/data/current-wiki";
import { PageView } from "@/features/page/page-screen";
import { useWide } from "@/styles/use-wide";
import { Sidebar } from "./sidebar";

/** The Tree on a phone. A wide screen has that in its sidebar, and shows the root page here. */
export function WikiHomeScreen(): ReactNode {
  const { wiki } = useWiki();
  const focused = useIsFocused();
  return useWide() ? <PageView home nodeId={wiki.root_node_id} /> : <Sidebar inFront={focused} />;
}
