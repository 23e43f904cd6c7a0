import { CallError } from "@aiwiki/client/call-error";
import { formatBytes } from "@aiwiki/protocol/files";
import { LIMITS } from "@aiwiki/protocol/limits";
import { t as translate } from "i18next";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { errorText } from "@/data/error-text";
import { failureCode } from "@/data/failure";
import { size, space } from "@/styles/theme";
import type { Marker } from "./markers";
import { sendUpload, type Upload } from "./uploads";
import type { Attaching } from "./use-attaching";

interface Props {
  attaching: Attaching;
  /** For a file whose marker was deleted. */
  onInsert: (marker: Marker) => void;
}

function failureText(error: unknown): string {
  const ns = "attach";
  switch (failureCode(error)) {
    case "limit_exceeded":
      return translate("wikiFull", { ns });
    case "invalid_input":
      return translate("unfit", { ns });
    case "request_too_large":
      // Only a file within the limit is sent, so a refusal with a status is a proxy's.
      return error instanceof CallError && error.status !== null
        ? translate("proxyLimit", { ns })
        : translate("tooLarge", { ns, most: formatBytes(LIMITS.fileBytes) });
    default:
      return errorText(error);
  }
}

function isHopeless(error: unknown): boolean {
  return ["invalid_input", "request_too_large"].includes(failureCode(error));
}

export function UploadList({ attaching, onInsert }: Props): ReactNode {
  const { t } = useTranslation("attach");
  const { uploads, orphans, saveWaits, remove } = attaching;
  if (uploads.length + orphans.length === 0) return null;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={styles.list}>
      {saveWaits && (
        <Text kind="small" tone="quiet" role="status" style={styles.note}>
          {t("saveWaits")}
        </Text>
      )}
      {orphans.map((marker) => (
        <Line key={marker.id} marker={marker} onRemove={remove}>
          <Problem text={t("interrupted")} />
        </Line>
      ))}
      {uploads.map((upload) => (
        <UploadLine key={upload.marker.id} upload={upload} onRemove={remove} onInsert={onInsert} />
      ))}
    </ScrollView>
  );
}

function UploadLine(
  props: { upload: Upload } & Pick<LineProps, "onRemove"> & Pick<Props, "onInsert">,
): ReactNode {
  const { t } = useTranslation(["attach", "common"]);
  const { upload, onRemove, onInsert } = props;
  const { marker, status } = upload;
  switch (status.kind) {
    case "sending":
      return (
        <Line cancels marker={marker} onRemove={onRemove}>
          <ProgressBar label={t("uploading", { name: marker.name })} share={status.share} />
        </Line>
      );
    case "failed": {
      const retry = { label: t("common:retry"), onPress: () => void sendUpload(upload) };
      return (
        <Line
          marker={marker}
          onRemove={onRemove}
          action={isHopeless(status.error) ? undefined : retry}
        >
          <Problem text={failureText(status.error)} />
        </Line>
      );
    }
    case "stored":
      return (
        <Line
          marker={marker}
          onRemove={onRemove}
          action={{ label: t("insert"), onPress: () => onInsert(marker) }}
        >
          <Text kind="caption" tone="quiet">
            {t("unplaced")}
          </Text>
        </Line>
      );
  }
}

interface LineProps {
  marker: Marker;
  cancels?: boolean;
  action?: { label: string; onPress: () => void };
  onRemove: (marker: Marker) => void;
  children: ReactNode;
}

function Line({ marker, cancels, action, onRemove, children }: LineProps): ReactNode {
  const { t } = useTranslation("attach");
  const { name } = marker;
  return (
    <View style={styles.line}>
      <View style={styles.texts}>
        <Text kind="small" numberOfLines={1}>
          {name}
        </Text>
        {children}
      </View>
      {action && <Button compact kind="outline" {...action} />}
      <IconButton
        icon={X}
        label={t(cancels ? "cancel" : "remove", { name })}
        onPress={() => onRemove(marker)}
      />
    </View>
  );
}

function Problem({ text }: { text: string }): ReactNode {
  return (
    <Text kind="caption" tone="danger" role="alert">
      {text}
    </Text>
  );
}

const styles = StyleSheet.create((theme) => ({
  list: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: 140,
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: size.radius,
    backgroundColor: theme.colors.card,
  },
  note: { paddingTop: space.sm, paddingHorizontal: space.md },
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingLeft: space.md,
    paddingRight: { phone: 0, wide: space.sm },
  },
  texts: { flex: 1, gap: space.xs, paddingVertical: space.sm, paddingRight: space.xs },
}));
