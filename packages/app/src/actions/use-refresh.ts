import { useMutation } from "@tanstack/react-query";
import { showFailure } from "@/components/ui/toast-store";
import { failureCode } from "@/data/failure";
import type { Action } from "./use-action";

/** A read that a person asks for. It leaves nothing in doubt, so its toast ends with an outage. */
export function useRefresh(read: () => Promise<unknown>, onSuccess?: () => void): Action<void> {
  const { mutate, isPending } = useMutation({
    mutationFn: read,
    onSuccess,
    onError(error): void {
      if (failureCode(error) !== "unauthorized") showFailure(error, run);
    },
  });

  function run(): void {
    mutate();
  }

  return { run, pending: isPending };
}
