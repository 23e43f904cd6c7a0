import type { ExportCounts } from "@aiwiki/protocol/export-format";
import Download from "lucide-react-native/icons/download";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "@/actions/use-action";
import { MainButton } from "@/components/ui/main-button";
import { FormScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useWiki } from "@/data/current-wiki";
import { useOnline } from "@/data/online";
import { api } from "@/data/session";
import { links } from "@/navigation/links";
import { saveExport } from "./save-export";

type Stage =
  | { step: "downloading"; bytes: number }
  | { step: "in-browser" }
  | ({ step: "done" } & ExportCounts);

function StageText({ stage }: { stage: Stage }): ReactNode {
  const { t } = useTranslation("export");
  if (stage.step === "in-browser") return t("inBrowser");
  if (stage.step === "downloading")
    return t("downloading", { megabytes: Math.round(stage.bytes / 100_000) / 10 });
  const pages = t("done", { count: stage.pages });
  return stage.files === 0 ? pages : t("withFiles", { pages, count: stage.files });
}

export function ExportScreen(): ReactNode {
  const { t } = useTranslation(["export", "screens"]);
  const { wiki } = useWiki();
  const online = useOnline();
  const [stage, setStage] = useState<Stage | null>(null);
  const running = useRef<AbortController | null>(null);
  // Leaving the screen stops the export, so that no share sheet opens over another one later.
  useEffect(() => () => running.current?.abort(), []);

  const exporting = useAction(
    async () => {
      running.current = new AbortController();
      setStage(null);
      const counts = await saveExport(api(), wiki, {
        signal: running.current.signal,
        onBytesReceived: (bytes) => setStage({ step: "downloading", bytes }),
      });
      setStage(counts ? { step: "done", ...counts } : { step: "in-browser" });
    },
    {
      refresh: false,
      onError() {
        setStage(null);
        return running.current?.signal.aborted === true;
      },
    },
  );
  return (
    <FormScreen title={t("screens:export")} back={links.tree(wiki.id)}>
      <Text tone="quiet">{t("explanation")}</Text>
      <MainButton
        icon={Download}
        label={t("start")}
        disabled={!online}
        pending={exporting.pending}
        onPress={exporting.run}
      />
      <Text kind="small" role="status">
        {stage && <StageText stage={stage} />}
      </Text>
    </FormScreen>
  );
}
