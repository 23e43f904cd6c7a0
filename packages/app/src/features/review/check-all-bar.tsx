import type { Review } from "@aiwiki/protocol/review";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Confirmation } from "@/components/overlays/confirmation";
import { ActionBar } from "@/components/ui/action-bar";
import { Box } from "@/components/ui/bare";
import { Button } from "@/components/ui/button";
import { useOnline } from "@/data/online";
import { useFocusHandOver } from "@/device/focus";
import { onFirstTap } from "@/device/second-tap";
import { useMarking } from "./use-marking";

interface Props extends Pick<Review, "revision" | "total" | "additions"> {
  /** How many of the pages that do more than add are not on the screen yet. */
  unloaded: number;
}

/**
 * The list is live, and a page can arrive far above what is being read. So these buttons cover it as
 * it was when they appeared, or when one was last pressed.
 */
export function CheckAllBar({ revision, total, additions, unloaded }: Props): ReactNode {
  const { t } = useTranslation("review");
  const disabled = !useOnline();
  const handOver = useFocusHandOver();
  const [asking, setAsking] = useState(false);
  const [covered, setCovered] = useState<number>();
  if (total > 0 && covered === undefined) setCovered(revision);
  if (total === 0 && covered !== undefined) setCovered(undefined);

  function report(left: number, expected: number): string {
    setCovered(revision);
    if (left > expected) return t("arrivedMeanwhile", { count: left - expected });
    return left === 0 ? t("allChecked") : t("checkedSome", { count: left });
  }
  const all = useMarking((left) => report(left, 0));
  const adding = useMarking((left) => report(left, total - additions));
  const checkAll = onFirstTap(() => {
    setAsking(false);
    all.run({ revision: covered });
  });
  // It stays mounted while the list is empty, so that Retry outlasts a lost reply.
  if (total === 0) return null;
  return (
    <ActionBar>
      {additions < total && (
        <Box ref={handOver}>
          <Button
            label={t("checkAll")}
            pending={all.pending}
            disabled={disabled}
            onPress={unloaded > 0 ? () => setAsking(true) : checkAll}
          />
        </Box>
      )}
      {additions > 0 && (
        <Box ref={handOver}>
          <Button
            kind="primary"
            label={t("checkAdditions", { count: additions })}
            pending={adding.pending}
            disabled={disabled}
            onPress={onFirstTap(() => adding.run({ revision: covered, only_additions: true }))}
          />
        </Box>
      )}
      {asking && (
        <Confirmation
          title={t("unloadedHeading")}
          message={t("unloaded", { count: unloaded })}
          confirmLabel={t("checkAll")}
          onConfirm={checkAll}
          onClose={() => setAsking(false)}
        />
      )}
    </ActionBar>
  );
}
