import { useLocalSearchParams } from "expo-router";
import { useSession } from "@/data/session";
import { windowOrigin } from "@/device/window";
import { candidateOrigins } from "./server-address";
import { rememberTyped, type ServerChoice, useTypedSoFar } from "./typed-so-far";

/** On the web, the page's own origin. On a phone, a build setting, which may be unset. */
export function hostedServer(): string | null {
  const built = process.env.EXPO_PUBLIC_HOSTED_SERVER ?? "";
  return windowOrigin() ?? candidateOrigins(built)[0] ?? null;
}

export function chooseServer(server: ServerChoice): void {
  rememberTyped({ server });
}

/** What was picked; before that, the server whose sign-up link was opened, or else the last one. */
export function useServerChoice(): ServerChoice {
  const picked = useTypedSoFar((state) => state.server);
  const last = useSession((state) => state.lastServer);
  const invited = Boolean(useLocalSearchParams<{ code?: string }>().code);
  const hosted = hostedServer();
  if (picked) return picked;
  if (hosted !== null && (invited || last === null || last === hosted))
    return { kind: "hosted", customUrl: "" };
  return { kind: "custom", customUrl: last ?? "" };
}

export function addressOf(choice: ServerChoice): string {
  return choice.kind === "hosted" ? (hostedServer() ?? "") : choice.customUrl;
}
