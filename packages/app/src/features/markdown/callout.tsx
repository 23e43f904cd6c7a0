import { CALLOUT_TONES, type CalloutTone } from "@aiwiki/protocol/presentation/callouts";
import type { Callout } from "@aiwiki/protocol/presentation/model";
import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import OctagonAlert from "lucide-react-native/icons/octagon-alert";
import TextQuote from "lucide-react-native/icons/text-quote";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Box } from "@/components/ui/bare";
import { Icon } from "@/components/ui/icon";
import { space } from "@/styles/theme";
import { Fold } from "./fold";

const SIGNS: Record<CalloutTone, LucideIcon> = {
  info: Info,
  link: CircleCheck,
  accent: CircleAlert,
  warning: TriangleAlert,
  danger: OctagonAlert,
  quiet: TextQuote,
};

interface Props {
  callout: Callout;
  title: ReactNode;
  children: ReactNode;
}

export function CalloutView({ callout, title, children }: Props): ReactNode {
  const tone = CALLOUT_TONES[callout.type];
  const head = (
    <Box style={styles.head}>
      <Box style={styles.sign}>
        <Icon icon={SIGNS[tone]} tone={tone} />
      </Box>
      <Box style={styles.title}>{title}</Box>
    </Box>
  );
  const content = callout.blocks.length > 0 && <Box style={styles.content}>{children}</Box>;
  return (
    <Box role="note" style={styles.frame(tone)}>
      {callout.open === null ? (
        <>
          {head}
          {content}
        </>
      ) : (
        <Fold part={callout} open={callout.open} title={head}>
          {content}
        </Fold>
      )}
    </Box>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: (tone: CalloutTone) => ({
    gap: space.xs,
    paddingVertical: space.xs,
    paddingLeft: space.lg,
    borderLeftWidth: 3,
    borderColor: theme.colors[tone],
  }),
  head: { flexDirection: "row", gap: space.sm },
  sign: { height: 26, justifyContent: "center" },
  title: { flex: 1 },
  content: { gap: space.md },
}));
