import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { showFailure } from "../components/ui/toast-store";
import { newRequestId } from "../device/request-id";
import { failureCode } from "./failure";
import { refreshQueries } from "./query-client";

interface Options<Input, Result> {
  onSuccess?: (result: Result, input: Input) => void;
  /** Return true if the screen shows this error itself, as under a field; then there is no toast. */
  onError?: (error: unknown, input: Input) => boolean;
  /** False for an action that changes nothing on screen. */
  refresh?: boolean;
}

interface Attempt<Input> {
  input: Input;
  requestId: string;
}

export interface Action<Input> {
  run: (input: Input) => void;
  pending: boolean;
}

/**
 * Something that a person does and that can fail. Success refreshes what is on screen; failure shows
 * a toast with Retry. Until it succeeds, the same input gets the same `requestId`, so that a write
 * whose reply was lost is not made twice.
 */
export function useAction<Input = void, Result = unknown>(
  perform: (input: Input, requestId: string) => Promise<Result>,
  { onSuccess, onError, refresh = true }: Options<Input, Result> = {},
): Action<Input> {
  const unsettled = useRef<Attempt<Input> | null>(null);
  const running = useRef(false);
  const withdrawToast = useRef<(() => void) | null>(null);

  const { mutate, isPending } = useMutation({
    mutationFn: ({ input, requestId }: Attempt<Input>) => perform(input, requestId),
    onSuccess(result, { input }) {
      running.current = false;
      unsettled.current = null;
      onSuccess?.(result, input);
      if (refresh) void refreshQueries();
    },
    onError(error, { input }) {
      running.current = false;
      if (failureCode(error) === "unauthorized" || onError?.(error, input)) return;
      withdrawToast.current = showFailure(error, () => run(input));
    },
  });

  function run(input: Input): void {
    if (running.current) return;
    running.current = true;
    withdrawToast.current?.();
    const last = unsettled.current;
    const repeated = last && JSON.stringify(last.input) === JSON.stringify(input);
    const attempt = { input, requestId: repeated ? last.requestId : newRequestId() };
    unsettled.current = attempt;
    mutate(attempt);
  }

  // Retry belongs to this screen: its success would otherwise navigate away from another.
  useEffect(() => () => withdrawToast.current?.(), []);

  return { run, pending: isPending };
}
