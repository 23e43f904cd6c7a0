import { create } from "zustand";
import { useSession } from "@/data/session";

export interface ServerChoice {
  kind: "hosted" | "custom";
  /** As typed. It is kept while Hosted is chosen. */
  customUrl: string;
}

interface Typed {
  /** Null until the picker is used. */
  server: ServerChoice | null;
  handle: string;
  password: string;
  code: string;
}

/** Outside the screens, so that it survives going between Sign in and Create account. */
export const useTypedSoFar = create<Typed>(() => ({
  server: null,
  handle: "",
  password: "",
  code: "",
}));

export function rememberTyped(typed: Partial<Typed>): void {
  useTypedSoFar.setState(typed);
}

useSession.subscribe(({ account }, before) => {
  if (account && !before.account) rememberTyped(useTypedSoFar.getInitialState());
});
