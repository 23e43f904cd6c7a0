import type { Footnote, FootnoteMark } from "@aiwiki/protocol/presentation/model";
import CornerLeftUp from "lucide-react-native/icons/corner-left-up";
import { type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { Box, Words } from "@/components/ui/bare";
import { IconButton } from "@/components/ui/icon-button";
import { linkProps } from "@/components/ui/text-link";
import { size, space } from "@/styles/theme";
import { BlockScope, useArrival } from "./arrival";
import { prose } from "./prose";
import { Shifted } from "./shifted";

export function FootnoteMarkView({ mark }: { mark: FootnoteMark }): ReactNode {
  const { follow } = use(BlockScope);
  const ref = useArrival(mark);
  return (
    <Shifted to="superscript">
      <Words
        ref={ref}
        {...linkProps("#", () => follow?.(mark))}
        style={[styles.mark, ref && styles.arrived]}
      >
        [{mark.number}]
      </Words>
    </Shifted>
  );
}

/** One near a page's end can't scroll to the top, so a fill shows which was meant. */
export function FootnoteView({
  note,
  children,
}: {
  note: Footnote;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation("markdown");
  const { follow } = use(BlockScope);
  const ref = useArrival(note);
  return (
    <Box ref={ref} role="listitem" style={[styles.note, ref && styles.arrived]}>
      <Box style={[prose.item, styles.text]}>
        <Words style={[prose.marker, styles.number]}>{note.number}.</Words>
        <Box style={prose.itemBody}>{children}</Box>
      </Box>
      {note.cited && (
        <IconButton icon={CornerLeftUp} label={t("backToText")} onPress={() => follow?.(note)} />
      )}
    </Box>
  );
}

const styles = StyleSheet.create((theme) => ({
  mark: { color: theme.colors.link, borderRadius: 2 },
  note: { flexDirection: "row", gap: space.xs, borderRadius: size.radius },
  // Its first line is level with the button.
  text: { flex: 1, paddingVertical: { phone: 9, wide: 3 } },
  number: { fontSize: 14 },
  arrived: { backgroundColor: theme.colors.selected },
}));
