import { isUnanswered } from "@aiwiki/client/call-error";
import { t } from "i18next";
import { create } from "zustand";
import { errorText } from "@/data/error-text";
import { mayPass } from "@/data/failure";
import { useConnection } from "@/data/online";

export interface Toast {
  text: string;
  failed?: boolean;
  action?: { label: string; onPress: () => void };
}

export const useShownToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows a toast in place of the current one. */
export function showToast(toast: Toast): void {
  useShownToast.setState({ toast });
}

export function dismissToast(): void {
  useShownToast.setState({ toast: null });
}

function showError(error: unknown, retry?: () => void, afterOutage?: string): () => void {
  const action = retry && mayPass(error) ? { label: t("retry"), onPress: retry } : undefined;
  let toast: Toast = { text: errorText(error), failed: true, action };
  showToast(toast);
  const isShown = (): boolean => useShownToast.getState().toast === toast;

  const stopWatching = useConnection.subscribe((now, before) => {
    if (!isShown() || !isUnanswered(error)) return stopWatching();
    if (!now.online || before.online) return;
    if (afterOutage === undefined) return dismissToast();
    toast = { ...toast, text: afterOutage };
    showToast(toast);
  });
  return () => {
    if (isShown()) dismissToast();
  };
}

/**
 * Shows why a read failed, with Retry if that can work, and no longer than the outage that caused
 * it. Returns a way to take that toast down if it is still up.
 */
export function showFailure(error: unknown, retry: () => void): () => void {
  return showError(error, retry);
}

/** The same for something that a person did. The end of an outage doesn't do it, so the toast says so. */
export function showActionFailure(error: unknown, retry?: () => void): () => void {
  return showError(error, retry, t("unconfirmed"));
}
