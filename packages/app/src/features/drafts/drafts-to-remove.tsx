import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { titleOf } from "./draft";
import { useDrafts } from "./use-drafts";

/** For a confirmation: names the drafts that go with the account, or with one wiki. */
export function DraftsToRemove({ wikiId }: { wikiId?: string }): ReactNode {
  const { t } = useTranslation("drafts");
  const drafts = useDrafts(wikiId) ?? [];
  if (drafts.length === 0) return null;
  return (
    <>
      <Text kind="small">{t("toRemove", { count: drafts.length })}</Text>
      <Card>
        {drafts.map(({ nodeId, slot, draft }) => (
          <Row key={`${nodeId} ${slot}`} title={titleOf(draft)} />
        ))}
      </Card>
    </>
  );
}
