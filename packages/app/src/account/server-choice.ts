import { create } from "zustand";
import { useSession } from "../data/session";
import { windowOrigin } from "../device/window";
import { candidateOrigins } from "./server-address";

export interface ServerChoice {
  kind: "hosted" | "custom";
  /** As typed. It is kept while Hosted is chosen. */
  customUrl: string;
}

/** On the web, the page's own origin. On a phone, a build setting, which may be unset. */
export function hostedServer(): string | null {
  const built = process.env.EXPO_PUBLIC_HOSTED_SERVER ?? "";
  return windowOrigin() ?? candidateOrigins(built)[0] ?? null;
}

// Outside the screens, so that it survives going between Sign in and Create account.
const useDraft = create<{ choice: ServerChoice | null }>(() => ({ choice: null }));

/** Null returns the picker to the server of the last sign-in. */
export function chooseServer(choice: ServerChoice | null): void {
  useDraft.setState({ choice });
}

export function useServerChoice(): ServerChoice {
  const draft = useDraft((state) => state.choice);
  const last = useSession((state) => state.lastServer);
  const hosted = hostedServer();
  if (draft) return draft;
  if (hosted !== null && (last === null || last === hosted))
    return { kind: "hosted", customUrl: "" };
  return { kind: "custom", customUrl: last ?? "" };
}

export function addressOf(choice: ServerChoice): string {
  return choice.kind === "hosted" ? (hostedServer() ?? "") : choice.customUrl;
}
