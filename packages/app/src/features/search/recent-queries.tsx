import { endpoints } from "@aiwiki/protocol/endpoints";
import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "@/actions/use-action";
import { Button } from "@/components/ui/button";
import { ListHeading } from "@/components/ui/list-heading";
import { Row } from "@/components/ui/row";
import { Empty } from "@/components/ui/states";
import { useWiki } from "@/data/current-wiki";
import { api } from "@/data/session";

interface Props {
  queries: readonly string[];
  chosen: number;
  onPick: (text: string) => void;
}

export function RecentQueries({ queries, chosen, onPick }: Props): ReactNode {
  const { t } = useTranslation("search");
  const { wiki } = useWiki();
  const clear = useAction(() => api().call(endpoints.clearQueries, { wiki_id: wiki.id }));
  if (queries.length === 0) return <Empty text={t("hint")} />;
  return (
    <>
      <ListHeading
        text={t("recent")}
        action={
          <Button
            compact
            kind="ghost"
            label={t("clear")}
            aria-label={t("clearRecent")}
            pending={clear.pending}
            onPress={clear.run}
          />
        }
      />
      {queries.map((text, index) => (
        <Row
          key={text}
          title={text}
          icon={Clock}
          selected={index === chosen}
          onPress={() => onPick(text)}
        />
      ))}
    </>
  );
}
