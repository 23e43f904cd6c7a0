import type { Scope } from "@aiwiki/protocol/wikis";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Choices } from "@/components/ui/choices";

export function ScopeChoices(props: { value: Scope; onChange: (scope: Scope) => void }): ReactNode {
  const { t } = useTranslation("connections");
  return (
    <Choices
      {...props}
      label={t("scopeLabel")}
      options={[
        { value: "read_write", title: t("scope.read_write"), detail: t("writeDetail") },
        { value: "read", title: t("scope.read"), detail: t("readDetail") },
      ]}
    />
  );
}
