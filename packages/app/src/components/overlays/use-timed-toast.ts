import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { dismissToast, type Toast, useShownToast } from "@/components/ui/toast-store";

const NOTICE_MS = 4000;
const ACTION_MS = 15_000;

/** The toast to draw. Each is read out once, and dismissed when its time is up. */
export function useTimedToast(): Toast | null {
  const toast = useShownToast((state) => state.toast);
  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(dismissToast, toast.action || toast.failed ? ACTION_MS : NOTICE_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return toast;
}
