import { useIsFocused, useLocalSearchParams } from "expo-router";
import Link from "lucide-react-native/icons/link-2";
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, type TextInput, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Sheet } from "@/components/overlays/sheet";
import { surface } from "@/components/overlays/surface";
import { Column } from "@/components/ui/column";
import { Field } from "@/components/ui/field";
import { AboveKeyboard } from "@/components/ui/keyboard";
import { Segmented } from "@/components/ui/segmented";
import { Empty } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useOnline } from "@/data/online";
import { bodyProblem, type PageText } from "@/features/drafts/draft";
import { Markdown } from "@/features/markdown/markdown";
import { PageFinder } from "@/features/search/page-finder";
import { font, size, space } from "@/styles/theme";
import { AttachButton } from "./attach/attach-button";
import { onOfferedFiles } from "./attach/offered-files";
import type { Marker } from "./attach/markers";
import type { FileToAttach } from "./attach/pick-files";
import { UploadList } from "./attach/upload-list";
import type { Attaching } from "./attach/use-attaching";
import { insertLink, selectedLabel, type Selection } from "./insert-link";
import { ToolButton } from "./tool-button";
import { useSelection } from "./use-selection";

type Mode = "write" | "preview";
const MODES: Mode[] = ["write", "preview"];

interface Props {
  text: PageText;
  titleError: string | null;
  attaching: Attaching;
  onChange: (text: Partial<PageText>) => void;
}

export function SourceForm({ text, titleError, attaching, onChange }: Props): ReactNode {
  const { t } = useTranslation(["editor", "attach", "nodeActions", "page"]);
  const online = useOnline();
  const [mode, setMode] = useState<Mode>("write");
  const body = useRef<TextInput>(null);
  /** The selection that a link is being found for. */
  const [linking, setLinking] = useState<Selection | null>(null);
  const { at } = useLocalSearchParams<{ at?: string }>();
  /** Set for one moment, to put the caret on the line that History showed, or after a new link. */
  const [caret, setCaret] = useState<Selection | undefined>(() => {
    const start = Number(at);
    return Number.isInteger(start) && start >= 0 && start <= text.body_md.length
      ? { start, end: start }
      : undefined;
  });
  const selection = useSelection(body, text.body_md, caret);
  useEffect(() => {
    if (!caret) return undefined;
    // The sheet has to be gone before the field can take the focus.
    const timer = setTimeout(() => {
      body.current?.focus();
      setCaret(undefined);
    }, 50);
    return () => clearTimeout(timer);
  }, [caret]);

  function link(place: Selection, nodeId: string): void {
    const inserted = insertLink(text.body_md, place, nodeId);
    onChange({ body_md: inserted.body });
    setCaret(selection.putAfter(inserted));
    setLinking(null);
  }

  function mark(markers: Marker[]): void {
    selection.putAfter(attaching.insert(markers, selection.read()?.end));
    body.current?.focus();
  }

  function attach(files: FileToAttach[]): void {
    if (files.length > 0) mark(files.map(attaching.start));
  }

  const focused = useIsFocused();
  const [hovering, setHovering] = useState(false);
  const attachOffered = useEffectEvent(attach);
  useEffect(
    () => (focused ? onOfferedFiles((files) => attachOffered(files), setHovering) : undefined),
    [focused],
  );

  const problem = bodyProblem(text.body_md);
  const end = text.body_md.length;
  return (
    <AboveKeyboard>
      <Column style={styles.form}>
        <Field
          hideLabel
          label={t("nodeActions:title")}
          placeholder={t("nodeActions:title")}
          value={text.title}
          error={titleError}
          autoComplete="off"
          returnKeyType="next"
          onChangeText={(title) => onChange({ title })}
          onSubmitEditing={() => body.current?.focus()}
          style={styles.title}
        />
        <View style={styles.tools}>
          <Segmented
            label={t("mode")}
            options={MODES.map((value) => ({ value, label: t(`modes.${value}`) }))}
            value={mode}
            onChange={setMode}
          />
          <View style={styles.inserts}>
            <AttachButton disabled={!online || mode === "preview"} onPick={attach} />
            <ToolButton
              icon={Link}
              label={t("insertLink")}
              disabled={!online || mode === "preview"}
              onPress={() => setLinking(selection.read() ?? { start: end, end })}
            />
          </View>
        </View>
        <UploadList attaching={attaching} onInsert={(marker) => mark([marker])} />
        {/* Hidden and not removed, so that the caret and the undo history outlast a preview. */}
        <View style={[styles.fill, mode === "preview" && styles.hidden]}>
          <Field
            ref={body}
            hideLabel
            mono
            grow
            multiline
            label={t("body")}
            placeholder={t("bodyPlaceholder")}
            value={text.body_md}
            error={
              problem && (problem.kind === "invalid" ? t("bodyInvalid") : t("bodyTooLong", problem))
            }
            selection={caret}
            autoFocus={end === 0}
            autoCapitalize="none"
            autoCorrect={false}
            smartInsertDelete={false}
            onChangeText={(body_md) => {
              selection.noteTyped(body_md);
              onChange({ body_md });
            }}
            onSelectionChange={({ nativeEvent }) => selection.noteMoved(nativeEvent.selection)}
          />
          {hovering && (
            <View pointerEvents="none" style={[surface.cover, styles.dropArea]}>
              <Text kind="label">{t("attach:drop")}</Text>
            </View>
          )}
        </View>
        {mode === "preview" && (
          <ScrollView
            tabIndex={0}
            role="region"
            aria-label={t("modes.preview")}
            contentContainerStyle={styles.preview}
          >
            {text.body_md.trim() === "" ? (
              <Empty text={t("page:empty")} />
            ) : (
              <Markdown source={text.body_md} />
            )}
          </ScrollView>
        )}
      </Column>
      {linking && (
        <Sheet tall title={t("insertLink")} onClose={() => setLinking(null)}>
          <PageFinder
            autoFocus
            initialText={selectedLabel(text.body_md, linking)}
            onPick={({ id }) => link(linking, id)}
          >
            <Empty text={t("linkHint")} />
          </PageFinder>
        </Sheet>
      )}
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  form: {
    flex: 1,
    gap: { phone: space.sm, wide: space.md },
    paddingTop: { phone: space.md, wide: space.xl },
    paddingBottom: space.md + runtime.insets.bottom,
  },
  title: { fontFamily: font.medium },
  tools: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  inserts: { flexDirection: "row" },
  dropArea: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: theme.colors.link,
    borderRadius: size.radius,
    backgroundColor: theme.colors.fill,
  },
  fill: { flex: 1 },
  hidden: { display: "none" },
  preview: { flexGrow: 1, paddingVertical: space.md },
}));
