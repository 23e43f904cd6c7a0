import { readNodeId } from "@aiwiki/protocol/addresses";
import { Redirect, useUnstableGlobalHref } from "expo-router";
import { type ReactNode, useState } from "react";
import { useSession } from "@/data/session";
import { links } from "@/navigation/links";
import { PublicPageRedirect } from "./public-page-redirect";
import { ScreenStack } from "./screen-stack";

export function SignedInLayout(): ReactNode {
  const token = useSession((state) => state.account?.token);
  // Another tab can change who is signed in, and no screen's state may pass from one to the next.
  return token === undefined ? <ToSignIn /> : <ScreenStack key={token} />;
}

function leadsBackTo(href: string): boolean {
  // An agent's request waits for whoever signs in next.
  if (href.startsWith(links.connect(""))) return true;
  return useSession.getState().ended !== "signed-out" && href !== links.wikis();
}

/** Takes the present address along, so that signing in leads back to it. */
function ToSignIn(): ReactNode {
  const href = useUnstableGlobalHref();
  const [next] = useState(() => (leadsBackTo(href) ? href : undefined));
  const signIn = <Redirect href={links.signIn(next)} />;
  const nodeId = next?.startsWith(links.node("")) && readNodeId(next);
  return nodeId ? <PublicPageRedirect nodeId={nodeId} otherwise={signIn} /> : signIn;
}
