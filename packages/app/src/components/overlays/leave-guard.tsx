import {
  router,
  useIsFocused,
  useLocalSearchParams,
  useNavigationContainerRef,
  useUnstableGlobalHref,
} from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { holdBrowserExits } from "@/device/browser-exits";
import { DiscardConfirmation } from "./discard-confirmation";

interface Props {
  /** The screen's form holds something that is not saved. */
  edited: boolean;
  /** Empties the form, so that `edited` turns false. */
  onDiscard: () => void;
}

/** The router adds a covered screen's parameters to the query, as in `/settings?wikiId=…`. */
function useAddressInFront(): string {
  const [path = "", search] = useUnstableGlobalHref().split("?");
  const own = useLocalSearchParams();
  const query = new URLSearchParams(search);
  for (const name of Object.keys(own)) query.delete(name);
  return [path, query.toString()].filter(Boolean).join("?");
}

/** Asks before the screen is left, in whichever way. */
export function LeaveGuard({ edited, onDiscard }: Props): ReactNode {
  // The screen's own `dispatch` would name it as the source, which an outer stack then ignores.
  const navigation = useNavigationContainerRef();
  const focused = useIsFocused();
  const href = useAddressInFront();
  const [exit, setExit] = useState<{ take: () => void } | null>(null);

  // The back arrow, Android's Back and the iOS swipe.
  usePreventRemove(edited, ({ data }) => setExit({ take: () => navigation.dispatch(data.action) }));

  useEffect(() => (edited ? holdBrowserExits((take) => setExit({ take })) : undefined), [edited]);

  // The router can't hold a screen that opens over this one, as from the sidebar, so that is undone.
  const ownHref = useRef(href);
  useEffect(() => {
    if (!edited || focused) return undefined;
    const timer = setTimeout(() => {
      setExit({ take: () => router.push(href) });
      router.dismissTo(ownHref.current);
    });
    return () => clearTimeout(timer);
  }, [edited, focused, href]);

  return (
    exit &&
    focused && (
      <DiscardConfirmation
        onClose={() => setExit(null)}
        onDiscard={() => {
          setExit(null);
          onDiscard();
          exit.take();
        }}
      />
    )
  );
}
