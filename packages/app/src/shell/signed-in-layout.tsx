import { Redirect, useUnstableGlobalHref } from "expo-router";
import { type ReactNode, useState } from "react";
import { useSession } from "../data/session";
import { links } from "./links";
import { ScreenStack } from "./screen-stack";

export function SignedInLayout(): ReactNode {
  const signedIn = useSession((state) => state.account !== null);
  return signedIn ? <ScreenStack /> : <ToSignIn />;
}

/** Takes the present address along, so that signing in leads back to it. */
function ToSignIn(): ReactNode {
  const href = useUnstableGlobalHref();
  const [next] = useState(() =>
    useSession.getState().ended === "signed-out" || href === links.wikis() ? undefined : href,
  );
  return <Redirect href={links.signIn(next)} />;
}
