import { endpoints } from "@aiwiki/protocol/endpoints";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CopyBlock } from "@/components/ui/copy-block";
import { QueryState } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useRead } from "@/data/queries";

/** The link with which a teammate makes an account on this server. */
export function SignUpLink({ explanation }: { explanation: string }): ReactNode {
  const { t } = useTranslation("settings");
  const query = useRead(endpoints.signUpLink, {});
  if (!query.data) return <QueryState query={query} />;
  return (
    <>
      <Text kind="small" tone="quiet">
        {explanation}
      </Text>
      <CopyBlock text={query.data.url} copyLabel={t("copySignUpLink")} />
    </>
  );
}
