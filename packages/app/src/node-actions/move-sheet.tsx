import type { NodeLabel } from "@aiwiki/protocol/nodes";
import { FlashList } from "@shopify/flash-list";
import CornerDownRight from "lucide-react-native/icons/corner-down-right";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Badge } from "../components/ui/badge";
import { Button } from "../components/ui/button";
import { Card } from "../components/ui/card";
import { ListHeading } from "../components/ui/list-heading";
import { Row } from "../components/ui/row";
import { Bleed } from "../components/ui/row-list";
import { Sheet } from "../components/ui/sheet";
import { QueryState } from "../components/ui/states";
import { useWiki } from "../data/current-wiki";
import { useOnline } from "../data/online";
import { api } from "../data/session";
import { useAction } from "../data/use-action";
import { PageFinder } from "../search/page-finder";
import { useBranch } from "../tree/use-tree-rows";
import { ParentTree } from "./parent-tree";
import { isOutside, type Place, placesAmong } from "./places";
import type { NodeSheetProps } from "./target";
import { useAnnounce } from "./use-announce";
import { writeNode } from "./write-node";
import { useWhileOpen } from "./use-while-open";

interface Destination {
  parent: NodeLabel;
  place?: Place;
}

/** Asks for the new parent, then for the place among its children. */
export function MoveSheet({ node, onClose }: NodeSheetProps): ReactNode {
  const { t } = useTranslation(["nodeActions", "common"]);
  const { wiki } = useWiki();
  const whileOpen = useWhileOpen();
  const online = useOnline();
  const announce = useAnnounce();
  const [to, setTo] = useState<Destination | null>(null);
  const move = useAction(
    ({ parent, place }: Destination, requestId) =>
      writeNode(api(), {
        wikiId: wiki.id,
        requestId,
        operation: {
          op: "move",
          node_id: node.id,
          expected_version: node.version,
          parent_id: parent.id,
          ...place?.fields,
        },
        // A move overwrites no text, so an edit meanwhile is no conflict.
        holdsOn: () => true,
      }),
    {
      onSuccess(changeId, { parent }) {
        whileOpen(onClose);
        announce(t("moved", { title: parent.title }), changeId);
      },
    },
  );
  const pick = ({ id, title }: NodeLabel): void => setTo({ parent: { id, title } });

  return (
    <Sheet
      tall
      title={t("moveHeading", { title: node.title })}
      onClose={onClose}
      footer={
        to && (
          <>
            <Button label={t("common:cancel")} onPress={onClose} />
            <Button
              kind="primary"
              label={t("move")}
              pending={move.pending}
              disabled={!online}
              onPress={() => move.run(to)}
            />
          </>
        )
      }
    >
      {to ? (
        <>
          <Card label={t("newParent")}>
            <Row
              icon={CornerDownRight}
              title={to.parent.title}
              action={
                <Button compact kind="outline" label={t("change")} onPress={() => setTo(null)} />
              }
            />
          </Card>
          <Bleed fill>
            <Places nodeId={node.id} to={to} onPick={(place) => setTo({ ...to, place })} />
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
  nodeId: string;
  to: Destination;
  onPick: (place: Place) => void;
}

function Places({ nodeId, to, onPick }: PlacesProps): ReactNode {
  const { t } = useTranslation("nodeActions");
  const branch = useBranch(to.parent.id);
  if (!branch.data) return <QueryState query={branch} />;
  const chosen = to.place?.key ?? "last";
  return (
    <>
      <ListHeading text={t("place")} />
      <View role="radiogroup" aria-label={t("place")} style={styles.places}>
        <FlashList
          data={placesAmong(branch.data.slice(1), nodeId)}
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
