import { endpoints } from "@aiwiki/protocol/endpoints";
import type { VersionDetail } from "@aiwiki/protocol/history";
import { router, useIsFocused, useLocalSearchParams } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import FileText from "lucide-react-native/icons/file-text";
import History from "lucide-react-native/icons/history";
import Pencil from "lucide-react-native/icons/pencil";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ActionBar } from "@/components/ui/action-bar";
import { Button } from "@/components/ui/button";
import { Column } from "@/components/ui/column";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { KeyboardScroll } from "@/components/ui/keyboard";
import { Screen } from "@/components/ui/screen";
import { Segmented } from "@/components/ui/segmented";
import { QueryState } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useWiki } from "@/data/current-wiki";
import { useOnline } from "@/data/online";
import { useRead } from "@/data/queries";
import { exactTime } from "@/i18n/time";
import { goBack, links } from "@/navigation/links";
import { space } from "@/styles/theme";
import { DeletedBanner } from "./deleted-banner";
import { firstWrittenOffset } from "./differences";
import { ACTOR_ICONS, deedOf, stepText, undoneText } from "./ops";
import { type Restoration, RestoreConfirmation } from "./restore-confirmation";
import { VERSION_VIEWS, type VersionViewName } from "./version-views";

const VIEW_NAMES: VersionViewName[] = ["edit", "snapshot", "current"];

/** One step of a node's history. */
export function VersionScreen(): ReactNode {
  const { t } = useTranslation(["history", "page"]);
  const { wiki, canEdit } = useWiki();
  const online = useOnline();
  const { nodeId, version } = useLocalSearchParams<{ nodeId: string; version: string }>();
  const query = useRead(
    endpoints.readVersion,
    { wiki_id: wiki.id, node_id: nodeId, version },
    { subscribed: useIsFocused(), keepPrevious: true },
  );
  const live = query.data?.current.deleted === false;
  return (
    <Screen
      title={query.data ? stepText(query.data.version) : t("page:history")}
      back={links.history(wiki.id, nodeId)}
      actions={
        <>
          {live && (
            <IconButton
              icon={FileText}
              label={t("openPage")}
              onPress={() => router.push(links.page(wiki.id, nodeId))}
            />
          )}
          {live && canEdit && (
            <IconButton
              icon={Pencil}
              label={t("page:editSource")}
              disabled={!online}
              onPress={() =>
                router.push(
                  links.editSource(wiki.id, nodeId, query.data && firstWrittenOffset(query.data)),
                )
              }
            />
          )}
          <IconButton
            icon={History}
            label={t("page:history")}
            disabled={!online}
            onPress={() => router.push(links.history(wiki.id, nodeId))}
          />
        </>
      }
    >
      {query.data ? <Step key={nodeId} step={query.data} /> : <QueryState query={query} />}
    </Screen>
  );
}

function Step({ step }: { step: VersionDetail }): ReactNode {
  const { t, i18n } = useTranslation("history");
  const { wiki, isOwner } = useWiki();
  const online = useOnline();
  const [view, setView] = useState<VersionViewName>("edit");
  const [asked, setAsked] = useState<Restoration | null>(null);
  const { current, version, actor, moved } = step;
  // Before a create there was nothing to show, compare or restore.
  const hasSnapshot = version > 0;
  const Shown = VERSION_VIEWS[hasSnapshot ? view : "edit"];
  return (
    <>
      <DeletedBanner node={current} restorable={!hasSnapshot} />
      <KeyboardScroll key={version}>
        <Column style={styles.column}>
          <View style={styles.head}>
            <Text kind="title" role="heading" aria-level={2}>
              {current.title}
            </Text>
            <View style={styles.byline}>
              <Icon icon={ACTOR_ICONS[actor.kind]} size={14} />
              <Text kind="small" tone="quiet" style={styles.bylineText}>
                {`${t(`did.${deedOf(step, step)}`, { name: actor.name })} · ${exactTime(step.created_at, i18n.language)}`}
              </Text>
            </View>
            {Boolean(step.note) && <Text selectable>{step.note}</Text>}
            {step.undone_by && (
              <Text kind="small" tone="quiet">
                {undoneText(step.undone_by, i18n.language)}
              </Text>
            )}
          </View>
          {hasSnapshot && (
            <Segmented
              label={t("show")}
              options={VIEW_NAMES.map((value) => ({ value, label: t(`views.${value}`) }))}
              value={view}
              onChange={setView}
            />
          )}
          <Shown step={step} />
        </Column>
      </KeyboardScroll>
      <ActionBar>
        <View style={styles.steps}>
          <IconButton
            icon={ChevronLeft}
            label={t("previousEdit")}
            disabled={!online || version === 0}
            onPress={() => router.setParams({ version: version - 1 })}
          />
          <IconButton
            icon={ChevronRight}
            label={t("nextEdit")}
            disabled={!online || version + 1 === current.version}
            onPress={() => router.setParams({ version: version + 1 })}
          />
        </View>
        {isOwner && hasSnapshot && (
          <Button
            icon={RotateCcw}
            label={t("restoreVersion", { version })}
            disabled={!online}
            onPress={() => setAsked({ node: current, version, moved })}
          />
        )}
      </ActionBar>
      {asked && (
        <RestoreConfirmation
          {...asked}
          onClose={() => setAsked(null)}
          onRestored={() => goBack(links.history(wiki.id, current.id))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create((_, runtime) => ({
  column: {
    gap: space.lg,
    paddingTop: { phone: 20, wide: space.xxl },
    paddingBottom: space.xl + runtime.insets.bottom,
  },
  steps: { flexGrow: 1, flexDirection: "row", alignItems: "center" },
  head: { gap: space.sm },
  byline: { flexDirection: "row", alignItems: "center", gap: 6 },
  bylineText: { flexShrink: 1 },
}));
