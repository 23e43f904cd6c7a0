import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LeaveGuard } from "@/components/overlays/leave-guard";
import { MainButton } from "@/components/ui/main-button";
import { useOnline } from "@/data/online";
import type { WikiForm } from "./use-wiki-form";
import { WikiFields } from "./wiki-fields";

/** A wiki's form as a screen of its own. */
export function WikiFormBody({ form }: { form: WikiForm }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <>
      <WikiFields form={form} />
      <MainButton
        label={t("save")}
        pending={form.pending}
        disabled={!online}
        onPress={form.submit}
      />
      <LeaveGuard edited={form.edited} onDiscard={form.discard} />
    </>
  );
}
