import { createWikiClient } from "@aiwiki/client/wiki-client";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { type ReactNode, useEffect, useState } from "react";
import { Platform } from "react-native";
import { Loading } from "@/components/ui/states";
import { useSession } from "@/data/session";
import { leaveAppFor } from "@/device/leave-app";
import { windowFragment, windowOrigin } from "@/device/window";
import { hostedServer } from "@/features/account/server-choice";

async function findPublicPage(nodeId: string, signal: AbortSignal): Promise<string | null> {
  const server = windowOrigin() ?? useSession.getState().lastServer ?? hostedServer();
  if (server === null) return null;
  const fragment = windowFragment();
  return createWikiClient({ server, timeoutMs: 5000 })
    .call(endpoints.locatePublicPage, { node_id: nodeId }, { signal })
    .then(
      ({ path }) => server + path + fragment,
      () => null,
    );
}

interface Props {
  nodeId: string;
  /** Drawn where the node has no public page, or the server doesn't say. */
  otherwise: ReactNode;
}

/** Sends someone who is not signed in on to a node's public page. */
export function PublicPageRedirect({ nodeId, otherwise }: Props): ReactNode {
  const [asking, setAsking] = useState(true);
  useEffect(() => {
    const controller = new AbortController();
    void findPublicPage(nodeId, controller.signal).then((address) => {
      if (controller.signal.aborted) return;
      if (address !== null) leaveAppFor(address);
      // A phone opens its browser, and the app stays behind that.
      if (address === null || Platform.OS !== "web") setAsking(false);
    });
    return () => controller.abort();
  }, [nodeId]);
  return asking ? <Loading /> : otherwise;
}
