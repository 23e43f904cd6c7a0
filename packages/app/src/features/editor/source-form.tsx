import { useLocalSearchParams } from "expo-router";
import Link from "lucide-react-native/icons/link-2";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, type TextInput, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Sheet } from "@/components/overlays/sheet";
import { Button } from "@/components/ui/button";
import { Column } from "@/components/ui/column";
import { Field } from "@/components/ui/field";
import { AboveKeyboard } from "@/components/ui/keyboard";
import { Segmented } from "@/components/ui/segmented";
import { Empty } from "@/components/ui/states";
import { useOnline } from "@/data/online";
import { bodyProblem, type PageText } from "@/features/drafts/draft";
import { Markdown } from "@/features/markdown/markdown";
import { PageFinder } from "@/features/search/page-finder";
import { font, space } from "@/styles/theme";
import { insertLink, selectedLabel, type Selection } from "./insert-link";

type Mode = "write" | "preview";
const MODES: Mode[] = ["write", "preview"];

interface Props {
  text: PageText;
  titleError: string | null;
  onChange: (text: Partial<PageText>) => void;
}

export function SourceForm({ text, titleError, onChange }: Props): ReactNode {
  const { t } = useTranslation(["editor", "nodeActions", "page"]);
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
  // A field reports its selection only once a person moves it.
  const selection = useRef(caret);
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
    selection.current = { start: inserted.caret, end: inserted.caret };
    setCaret(selection.current);
    setLinking(null);
  }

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
          <Button
            compact
            kind="ghost"
            icon={Link}
            label={t("link")}
            aria-label={t("insertLink")}
            disabled={!online || mode === "preview"}
            onPress={() => setLinking(selection.current ?? { start: end, end })}
          />
        </View>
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
            onChangeText={(body_md) => onChange({ body_md })}
            onSelectionChange={({ nativeEvent }) => {
              selection.current = nativeEvent.selection;
            }}
          />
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

const styles = StyleSheet.create((_, runtime) => ({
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
  fill: { flex: 1 },
  hidden: { display: "none" },
  preview: { flexGrow: 1, paddingVertical: space.md },
}));
