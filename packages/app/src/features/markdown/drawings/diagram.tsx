import { type Drawable, drawingKey } from "@aiwiki/protocol/drawings/drawables";
import Maximize2 from "lucide-react-native/icons/maximize-2";
import { type ReactNode, use, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ZoomViewer } from "@/components/overlays/zoom-viewer";
import { Box } from "@/components/ui/bare";
import { IconButton } from "@/components/ui/icon-button";
import { prepareWhenIdle } from "@/components/ui/prepare-styles";
import { size, space } from "@/styles/theme";
import { CodeBlockView } from "./code-block";
import { DiagramFrame } from "./diagram-frame";
import { FigureView } from "./figure-view";
import { PageDrawings } from "./page-drawings";

export function DiagramView({ part }: { part: Drawable }): ReactNode {
  const { t } = useTranslation("markdown");
  const [isZoomed, setZoomed] = useState(false);
  const figure = use(PageDrawings)?.figures[drawingKey(part)];
  if (!figure) return <CodeBlockView part={part} />;
  const [, , width, height] = figure.box;
  const drawn = <FigureView figure={figure} width="100%" height="100%" />;
  const zoom = (): void => setZoomed(true);
  return (
    <Box role="figure" aria-label={t("diagram")} style={styles.frame}>
      <DiagramFrame width={width} height={height} onPress={zoom}>
        {drawn}
      </DiagramFrame>
      <Box style={styles.corner}>
        <IconButton icon={Maximize2} label={t("enlarge")} onPress={zoom} />
      </Box>
      {isZoomed && (
        <ZoomViewer
          label={t("diagram")}
          size={{ width: width + 2 * space.lg, height: height + 2 * space.lg }}
          onClose={() => setZoomed(false)}
        >
          <View style={styles.paper}>{drawn}</View>
        </ZoomViewer>
      )}
    </Box>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: {
    position: "relative",
    alignItems: "center",
    padding: space.lg,
    paddingTop: { phone: space.xxl, wide: space.xl },
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: size.radius,
  },
  corner: { position: "absolute", top: 0, right: 0 },
  paper: { flex: 1, padding: "2%", borderRadius: size.radius, backgroundColor: theme.colors.page },
}));
prepareWhenIdle(styles);
