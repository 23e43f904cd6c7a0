import type { NodeLabel } from "@aiwiki/protocol/nodes";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { Box } from "@/components/ui/bare";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { usePageLink } from "@/components/ui/use-page-link";
import { size } from "@/styles/theme";

const LONGEST_WHOLE = 4;
const NEAREST_SHOWN = 2;

/** A page's ancestors. A long path shows the root and the nearest, and the rest on request. */
export function PathTrail({ path }: { path: readonly NodeLabel[] }): ReactNode {
  const { t } = useTranslation("page");
  const linkTo = usePageLink();
  const [whole, setWhole] = useState(false);
  const steps = path.map(({ id, title }, index) => (
    <Step key={id}>
      <Touchable {...linkTo(id)} style={[styles.crumb, index === path.length - 1 && styles.parent]}>
        <Text kind="small" tone="quiet" numberOfLines={1}>
          {title}
        </Text>
      </Touchable>
    </Step>
  ));
  const long = path.length > LONGEST_WHOLE;
  return (
    <Box role="navigation" aria-label={t("path")} style={styles.path}>
      {steps[0]}
      {long && (
        <Step>
          <Touchable
            aria-label={t("wholePath")}
            aria-expanded={whole}
            tooltip={t("wholePath")}
            onPress={() => setWhole(!whole)}
            style={[styles.crumb, styles.more]}
          >
            <Icon icon={Ellipsis} size={14} />
          </Touchable>
        </Step>
      )}
      {steps.slice(long && !whole ? -NEAREST_SHOWN : 1)}
    </Box>
  );
}

function Step({ children }: { children: ReactNode }): ReactNode {
  return (
    <Box style={styles.step}>
      {children}
      <Text kind="small" tone="quiet" aria-hidden>
        /
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  path: { flexDirection: "row", flexWrap: "wrap", marginLeft: -6 },
  step: { flexDirection: "row", alignItems: "center" },
  crumb: {
    maxWidth: { phone: 156, wide: 240 },
    minHeight: { phone: size.touch, wide: size.pointer },
    justifyContent: "center",
    paddingHorizontal: 6,
  },
  parent: { maxWidth: 240 },
  more: { minWidth: { phone: size.touch, wide: size.pointer }, alignItems: "center" },
});
