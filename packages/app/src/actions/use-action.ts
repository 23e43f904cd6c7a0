import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { showActionFailure } from "@/components/ui/toast-store";
import { failureCode, mayPass } from "@/data/failure";
import { refreshQueries } from "@/data/query-client";
import { newRequestId } from "@/device/request-id";
import { type Amend, Attempts, type Perform } from "./attempts";

export interface ActionOptions<Input, Result> {
  onSuccess?: (result: Result, input: Input) => void;
  /** Return true if the screen shows this error itself, as under a field; then there is no toast. */
  onError?: (error: unknown, input: Input) => boolean;
  /** What Retry does for an action with an input: what its button does, with what is on screen then. */
  retry?: () => void;
  /** Every action that creates something has one, for when the form changes after a lost reply. */
  amend?: Amend<Input, Result>;
  /** False for an action that changes nothing on screen. */
  refresh?: boolean;
}

export interface Action<Input> {
  run: (input: Input) => void;
  pending: boolean;
}

/**
 * Something that a person does and that can fail. Success or a refusal refreshes what is on screen;
 * failure shows a toast, with Retry where that can work. Retry never sends an earlier input.
 */
export function useAction<Input = void, Result = unknown>(
  perform: Perform<Input, Result>,
  { onSuccess, onError, retry, amend, refresh = true }: ActionOptions<Input, Result> = {},
): Action<Input> {
  const [attempts] = useState(() => new Attempts<Input, Result>(newRequestId));
  const running = useRef(false);
  const withdrawToast = useRef<(() => void) | null>(null);
  /** The latest render's, or null once the screen or sheet has closed. */
  const onScreen = useRef<{ retry?: () => void } | null>(null);

  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) =>
      amend ? attempts.create(input, perform, amend) : attempts.write(input, perform),
    onSuccess(result, input) {
      running.current = false;
      onSuccess?.(result, input);
      if (refresh) void refreshQueries();
    },
    onError(error, input) {
      running.current = false;
      if (failureCode(error) === "unauthorized") return;
      if (refresh && !mayPass(error)) void refreshQueries();
      if (onError?.(error, input) && onScreen.current) return;
      withdrawToast.current = showActionFailure(error, retryOf(input));
    },
  });

  function retryOf(input: Input): (() => void) | undefined {
    if (!onScreen.current) return undefined;
    if (retry) return () => onScreen.current?.retry?.();
    return input === undefined ? () => run(input) : undefined;
  }

  function run(input: Input): void {
    if (running.current) return;
    running.current = true;
    withdrawToast.current?.();
    mutate(input);
  }

  useEffect(() => {
    onScreen.current = { retry };
  });
  // Retry belongs to this screen: its success would otherwise navigate away from another.
  useEffect(
    () => () => {
      onScreen.current = null;
      withdrawToast.current?.();
    },
    [],
  );

  return { run, pending: isPending };
}
