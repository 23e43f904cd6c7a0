import type { NodeLabel } from "@aiwiki/protocol/nodes";
import { FlashList } from "@shopify/flash-list";
import CornerDownRight from "lucide-react-native/icons/corner-down-right";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useAction } from "@/actions/use-action";
import { useWhileOpen } from "@/actions/use-while-open";
import { Sheet } from "@/components/overlays/sheet";
import { Badge } from "@/components/ui/badge";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ListHeading } from "@/components/ui/list-heading";
import { Row } from "@/components/ui/row";
import { Bleed } from "@/components/ui/row-list";
import { QueryState } from "@/components/ui/states";
import { useWiki } from "@/data/current-wiki";
import { useOnline } from "@/data/online";
import { api } from "@/data/session";
import { PageFinder } from "@/features/search/page-finder";
import { useBranch } from "@/features/tree/use-tree-rows";
import { ParentTree } from "./parent-tree";
import { isOutside, type Place, placesAmong } from "./places";
import type { NodeSheetProps } from "./target";
import { useAnnounce } from "./use-announce";
import { useLiveNode } from "./use-live-node";
import { writeNode } from "./write-node";

interface Destination {
  parent: NodeLabel;
  fields: Place["fields"];
}

/** Asks for the new parent, then for the place among its children. */
export function MoveSheet({ node, onClose }: NodeSheetProps): ReactNode {
  const { t } = useTranslation(["nodeActions", "common"]);
  const { wiki } = useWiki();
  const whileOpen = useWhileOpen();
  const online = useOnline();
  const announce = useAnnounce();
  const { live, gone } = useLiveNode(node);
  const [picked, setPicked] = useState<{ parent: NodeLabel; placeKey: string } | null>(null);
  // The choice is looked up among the parent's children as they are now.
  const branch = useBranch(picked?.parent.id ?? wiki.root_node_id);
  const parent = picked && (branch.data?.[0] ?? picked.parent);
  const places = placesAmong(branch.data?.slice(1) ?? [], node.id);
  const place = places.find(({ key }) => key === picked?.placeKey);

  const move = useAction(
    (to: Destination, requestId) =>
      writeNode(api(), {
        wikiId: wiki.id,
        requestId,
        operation: {
          op: "move",
          node_id: node.id,
          expected_version: node.version,
          parent_id: to.parent.id,
          ...to.fields,
        },
        // A move overwrites no text, so an edit meanwhile is no conflict.
        holdsOn: () => true,
      }),
    {
      retry: submit,
      onSuccess({ changeId, madeBefore }, to) {
        whileOpen(onClose);
        if (changeId !== null || madeBefore)
          announce(t("moved", { title: to.parent.title }), changeId);
        else announce(t("alreadyThere", { title: live.title }), null);
      },
    },
  );

  function submit(): void {
    if (parent && place)
      move.run({ parent: { id: parent.id, title: parent.title }, fields: place.fields });
  }

  function choose(choice: typeof picked): void {
    if (!move.pending) setPicked(choice);
  }

  const pick = (chosen: NodeLabel): void => choose({ parent: chosen, placeKey: "last" });

  return (
    <Sheet
      tall
      title={t("moveHeading", { title: live.title })}
      onClose={onClose}
      footer={
        parent && (
          <>
            <Button label={t("common:cancel")} onPress={onClose} />
            <Button
              kind="primary"
              label={t("move")}
              pending={move.pending}
              disabled={!online || !place}
              onPress={submit}
            />
          </>
        )
      }
    >
      {gone !== null && <Banner title={gone} />}
      {parent ? (
        <>
          <Card label={t("newParent")}>
            <Row
              icon={CornerDownRight}
              title={parent.title}
              action={
                <Button compact kind="outline" label={t("change")} onPress={() => choose(null)} />
              }
            />
          </Card>
          <Bleed fill>
            {branch.data ? (
              <Places
                places={places}
                chosen={place?.key}
                onPick={({ key }) => choose({ parent, placeKey: key })}
              />
            ) : (
              <QueryState query={branch} />
            )}
          </Bleed>
        </>
      ) : (
        <PageFinder allows={(hit) => isOutside(hit, node.id)} onPick={pick}>
          <ListHeading text={t("chooseParent")} />
          <ParentTree node={node} onPick={pick} />
        </PageFinder>
      )}
    </Sheet>
  );
}

interface PlacesProps {
  places: Place[];
  chosen: string | undefined;
  onPick: (place: Place) => void;
}

function Places({ places, chosen, onPick }: PlacesProps): ReactNode {
  const { t } = useTranslation("nodeActions");
  return (
    <>
      <ListHeading text={t("place")} />
      <View role="radiogroup" aria-label={t("place")} style={styles.places}>
        <FlashList
          data={places}
          extraData={chosen}
          keyExtractor={(place) => place.key}
          renderItem={({ item }) => (
            <Row
              title={
                item.after
                  ? t("after", { title: item.after.title })
                  : t(item.key === "last" ? "last" : "first")
              }
              trailing={item.current && <Badge label={t("current")} />}
              checked={item.key === chosen}
              selected={item.key === chosen}
              onPress={() => onPick(item)}
            />
          )}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ places: { flex: 1 } });
