import type { Properties } from "@aiwiki/protocol/presentation/model";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { Box, Words } from "@/components/ui/bare";
import { font, space } from "@/styles/theme";
import { FramedFold } from "./fold";
import { Highlighted } from "./highlight";
import { prose } from "./prose";

export function PropertiesView({
  part,
  children,
}: PropsWithChildren<{ part: Properties }>): ReactNode {
  const { t } = useTranslation("markdown");
  return (
    <FramedFold
      part={part}
      open={part.open}
      title={<Words style={styles.label}>{t("properties")}</Words>}
    >
      <Box role="list" style={prose.stack}>
        {children}
      </Box>
    </FramedFold>
  );
}

export function PropertyView({ name, children }: PropsWithChildren<{ name: string }>): ReactNode {
  return (
    <Box role="listitem" style={styles.row}>
      <Box style={styles.name}>
        <Words selectable style={styles.label}>
          <Highlighted text={name} />
        </Words>
      </Box>
      <Box style={prose.itemBody}>{children}</Box>
    </Box>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: "row", gap: space.md },
  name: { width: "35%", maxWidth: 160 },
  label: { color: theme.colors.quiet, fontFamily: font.regular, fontSize: 14, lineHeight: 21 },
}));
