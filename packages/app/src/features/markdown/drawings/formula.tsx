import { type Drawable, drawingKey } from "@aiwiki/protocol/drawings/drawables";
import { FORMULA_UNITS_PER_EM } from "@aiwiki/protocol/drawings/model";
import { type ReactNode, use } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Box, Words } from "@/components/ui/bare";
import { space } from "@/styles/theme";
import { Highlighted } from "../highlight";
import { prose } from "../prose";
import { CodeBlockView } from "./code-block";
import { FigureView } from "./figure-view";
import { FormulaFrame } from "./formula-frame";
import { PageDrawings } from "./page-drawings";

export function FormulaView({ part }: { part: Extract<Drawable, { tex: string }> }): ReactNode {
  const drawings = use(PageDrawings);
  const figure = drawings?.figures[drawingKey(part)];
  const isBlock = part.kind === "formula-block";
  if (!figure) {
    return isBlock ? (
      <CodeBlockView part={part} />
    ) : (
      <Words style={prose.inlineCode}>
        <Highlighted text={part.tex} />
      </Words>
    );
  }
  const [, top = 0, width = 0, height = 0] = figure.box.map(
    (units) => units / FORMULA_UNITS_PER_EM,
  );
  const drawn = (
    <FormulaFrame width={width} height={height} depth={isBlock ? 0 : top + height} tex={part.tex}>
      <FigureView figure={figure} glyphs={drawings.glyphs} width="100%" height="100%" />
    </FormulaFrame>
  );
  return isBlock ? <Box style={styles.block}>{drawn}</Box> : drawn;
}

const styles = StyleSheet.create({
  block: { alignItems: "center", paddingVertical: space.xs },
});
