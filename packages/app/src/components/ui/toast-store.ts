import { t } from "i18next";
import { create } from "zustand";
import { errorText } from "../../i18n/error-text";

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

/** Shows what went wrong, with Retry. Returns a way to take that toast down if it is still up. */
export function showFailure(error: unknown, retry: () => void): () => void {
  const toast = {
    text: errorText(error),
    failed: true,
    action: { label: t("retry"), onPress: retry },
  };
  showToast(toast);
  return () => {
    if (useShownToast.getState().toast === toast) dismissToast();
  };
}
