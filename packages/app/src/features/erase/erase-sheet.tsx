import { endpoints } from "@aiwiki/protocol/endpoints";
import { erasableTextSchema, type Erasure, placesIn } from "@aiwiki/protocol/erasing";
import { formatBytes, type WikiFile } from "@aiwiki/protocol/files";
import { LIMITS } from "@aiwiki/protocol/limits";
import KeyRound from "lucide-react-native/icons/key-round";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "@/actions/use-action";
import { useWhileOpen } from "@/actions/use-while-open";
import { Confirmation } from "@/components/overlays/confirmation";
import { FormSheet } from "@/components/overlays/form-sheet";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { Field } from "@/components/ui/field";
import { Row } from "@/components/ui/row";
import { showToast } from "@/components/ui/toast-store";
import { useWiki } from "@/data/current-wiki";
import { useOnline } from "@/data/online";
import { api } from "@/data/session";
import { LONG_WRITE } from "@/features/node-actions/write-node";

const COUNTED = ["nodes", "deleted_nodes", "versions", "notes", "others"] as const;

function callErase(wiki_id: string, text: string, dry_run: boolean): Promise<Erasure> {
  return api().call(endpoints.erase, { wiki_id, text, dry_run }, LONG_WRITE);
}

/** Asks for the text, and shows where it stands before anything is erased. */
export function EraseSheet({ start, onClose }: { start: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation("erase");
  const { wiki } = useWiki();
  const [text, setText] = useState(start.trim());
  const [error, setError] = useState<string | null>(null);
  const [found, setFound] = useState<{ text: string; preview: Erasure } | null>(null);
  const [files, setFiles] = useState<WikiFile[]>([]);
  const finding = useAction((sought: string) => callErase(wiki.id, sought, true), {
    refresh: false,
    retry: find,
    onSuccess(preview, sought) {
      setFiles(preview.files);
      if (placesIn(preview) > 0) setFound({ text: sought, preview });
      else if (preview.files.length === 0) setError(t("nowhere"));
    },
  });

  function find(): void {
    if (erasableTextSchema.safeParse(text).success) finding.run(text);
    else setError(t("unfit", { least: LIMITS.leastErasedCharacters }));
  }

  return (
    <FormSheet
      title={t("heading")}
      submitLabel={t("find")}
      pending={finding.pending}
      disabled={!useOnline()}
      edited={text !== start.trim()}
      onSubmit={find}
      onClose={onClose}
    >
      <Field
        mono
        multiline
        label={t("text")}
        hint={t("hint")}
        error={error}
        value={text}
        autoFocus={start === ""}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        onChangeText={(typed) => {
          setText(typed);
          setError(null);
          setFiles([]);
        }}
      />
      <HoldingFiles files={files} />
      {found && <EraseConfirmation {...found} onErased={onClose} onClose={() => setFound(null)} />}
    </FormSheet>
  );
}

function HoldingFiles({ files }: { files: readonly WikiFile[] }): ReactNode {
  const { t, i18n } = useTranslation("erase");
  if (files.length === 0) return null;
  return (
    <Card label={t("inFiles", { count: files.length })}>
      {files.map(({ id, name, size }) => (
        <Row key={id} title={name} detail={formatBytes(size, i18n.language)} />
      ))}
    </Card>
  );
}

interface ConfirmationProps {
  text: string;
  preview: Erasure;
  onErased: () => void;
  onClose: () => void;
}

function EraseConfirmation({ text, preview, onErased, onClose }: ConfirmationProps): ReactNode {
  const { t } = useTranslation("erase");
  const { wiki } = useWiki();
  const whileOpen = useWhileOpen();
  const erasing = useAction(() => callErase(wiki.id, text, false), {
    onSuccess() {
      whileOpen(onErased);
      showToast({ text: t("erased") });
    },
  });
  const counts = COUNTED.filter((name) => preview.counts[name] > 0).map((name) =>
    t(`counts.${name}`, { count: preview.counts[name] }),
  );
  return (
    <Confirmation
      destructive
      title={t("confirmHeading", { count: placesIn(preview) })}
      message={t("confirmMessage")}
      confirmLabel={t("erase")}
      pending={erasing.pending}
      disabled={!useOnline()}
      onConfirm={erasing.run}
      onClose={onClose}
    >
      <Banner icon={KeyRound} title={t("changeIt")} detail={t("changeItDetail")} />
      <Card label={counts.join(" · ")}>
        {preview.pages.map(({ id, title, where }) => (
          <Row key={id} title={title} detail={t(`where.${where}`)} />
        ))}
      </Card>
      <HoldingFiles files={preview.files} />
    </Confirmation>
  );
}
