import { type Role, roleSchema } from "@aiwiki/protocol/wikis";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Choices } from "@/components/ui/choices";

export function RoleChoices(props: { value: Role; onChange: (role: Role) => void }): ReactNode {
  const { t } = useTranslation("members");
  // From the least to the most, as each role's description builds on the one before.
  const options = [...roleSchema.options]
    .reverse()
    .map((role) => ({ value: role, title: t(`role.${role}`), detail: t(`roleDetail.${role}`) }));
  return <Choices label={t("roleLabel")} options={options} {...props} />;
}
