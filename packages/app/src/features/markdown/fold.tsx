import type { Block } from "@aiwiki/protocol/presentation/model";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Box, type BoxProps } from "@/components/ui/bare";
import { Icon } from "@/components/ui/icon";
import { prepareWhenIdle } from "@/components/ui/prepare-styles";
import { Touchable } from "@/components/ui/touchable";
import { size, space } from "@/styles/theme";
import { useSpotWithin } from "./arrival";
import type { Spot } from "./spot";

interface Props {
  /** It opens when the reader is taken to something within this. */
  part?: Block;
  /** As it was written. */
  open: boolean;
  title: ReactNode;
  titleStyle?: BoxProps["style"];
  children: ReactNode;
}

/** A title that shows and hides what is under it. */
export function Fold({ part, open, title, titleStyle, children }: Props): ReactNode {
  const [chosen, choose] = useState<boolean>();
  const spot = useSpotWithin(part);
  const [openedFor, setOpenedFor] = useState<Spot>();
  if (spot && spot !== openedFor) {
    setOpenedFor(spot);
    choose(true);
  }
  const isOpen = chosen ?? open;
  return (
    <>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => choose(!isOpen)}
        style={[styles.title, titleStyle]}
      >
        <Box style={styles.words}>{title}</Box>
        <Icon icon={isOpen ? ChevronDown : ChevronRight} />
      </Touchable>
      {isOpen && children}
    </>
  );
}

export function FramedFold({ children, ...fold }: Omit<Props, "titleStyle">): ReactNode {
  return (
    <Box style={styles.frame}>
      <Fold {...fold} titleStyle={styles.framedTitle}>
        <Box style={styles.content}>{children}</Box>
      </Fold>
    </Box>
  );
}

const styles = StyleSheet.create((theme) => ({
  title: { flexDirection: "row", alignItems: "center", gap: space.sm, minHeight: size.touch },
  words: { flex: 1 },
  frame: { borderWidth: 1, borderColor: theme.colors.border, borderRadius: size.radius },
  framedTitle: { paddingHorizontal: space.md, paddingVertical: space.sm },
  content: { gap: space.md, padding: space.md, paddingTop: space.xs },
}));
prepareWhenIdle(styles);
