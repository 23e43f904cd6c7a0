import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Confirmation } from "@/components/overlays/confirmation";
import { currentAccount, signOut } from "@/data/session";
import { DraftsToRemove } from "@/features/drafts/drafts-to-remove";
import { draftsOf, useDrafts } from "@/features/drafts/use-drafts";

interface Props {
  title?: string;
  message?: string;
  onConfirm?: () => void;
  onClose: () => void;
}

/** The one way to sign out. It names the drafts that go with the session. */
export function SignOutConfirmation({ title, message, onConfirm, onClose }: Props): ReactNode {
  const { t } = useTranslation("settings");
  const [account] = useState(currentAccount);
  const drafts = useDrafts();
  const [leaving, setLeaving] = useState(false);

  async function leave(): Promise<void> {
    setLeaving(true);
    onConfirm?.();
    // The session goes first, or an editor in another tab would store its text again.
    await signOut(account);
    await draftsOf(account).clear();
  }

  return (
    <Confirmation
      title={title ?? t("signOutTitle")}
      message={message ?? t("signOutMessage")}
      confirmLabel={t("signOut")}
      destructive={Boolean(drafts?.length)}
      disabled={!drafts}
      pending={leaving}
      onConfirm={() => void leave()}
      onClose={onClose}
    >
      <DraftsToRemove />
    </Confirmation>
  );
}
