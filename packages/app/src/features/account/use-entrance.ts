import type { Session } from "@aiwiki/protocol/accounts";
import { useState } from "react";
import { useAction } from "@/actions/use-action";
import { failureCode } from "@/data/failure";
import { startSession } from "@/data/session";
import { findServer } from "./find-server";
import { addressOf, useServerChoice } from "./server-choice";

interface Entrance<Values> {
  enter: (values: Values) => void;
  pending: boolean;
  /** The chosen address was tried, and our server is not there. */
  unreachable: boolean;
}

/** Gets a session from the chosen server, by signing in or up, and starts it. */
export function useEntrance<Values>(
  request: (server: string, values: Values, unconfirmed: readonly Values[]) => Promise<Session>,
  { onRefusal, retry }: { onRefusal: (error: unknown) => boolean; retry: () => void },
): Entrance<Values> {
  const address = addressOf(useServerChoice());
  const [deadAddress, setDeadAddress] = useState<string | null>(null);
  const { run, pending } = useAction(
    async (attempt: { address: string; values: Values }, _requestId, unconfirmed) => {
      setDeadAddress(null);
      const { origin } = await findServer(attempt.address);
      const earlier = unconfirmed
        .filter((other) => other.address === attempt.address)
        .map(({ values }) => values);
      const session = await request(origin, attempt.values, earlier);
      await startSession(origin, session);
    },
    {
      refresh: false,
      retry,
      onError(error, attempt) {
        if (failureCode(error) !== "unreachable") return onRefusal(error);
        setDeadAddress(attempt.address);
        return true;
      },
    },
  );
  return {
    enter: (values) => run({ address, values }),
    pending,
    unreachable: deadAddress === address,
  };
}
