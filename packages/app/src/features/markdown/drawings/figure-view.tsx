import { type Face, type Figure, glyphTransform } from "@aiwiki/protocol/drawings/model";
import { type ComponentProps, memo, type ReactNode } from "react";
import { useUnistyles } from "react-native-unistyles";
import { font } from "@/styles/theme";
import { Path, Svg, SvgText } from "./svg-parts";

const FONTS: Record<Face, string> = font;

interface Props extends Pick<
  ComponentProps<typeof Svg>,
  "width" | "height" | "role" | "aria-label"
> {
  figure: Figure;
  glyphs?: Record<string, string>;
}

/** A diagram or a formula, in the theme's colours, scaled to the given size. */
export const FigureView = memo(function FigureView({ figure, glyphs, ...frame }: Props): ReactNode {
  const { inks } = useUnistyles().theme;
  return (
    <Svg {...frame} viewBox={figure.box.join(" ")} strokeLinejoin="round">
      {figure.paths.map(({ d, fill, stroke, weight, dash }, index) => (
        <Path
          key={index}
          d={d}
          fill={fill ? inks[fill] : "none"}
          stroke={stroke && inks[stroke]}
          strokeWidth={weight}
          strokeDasharray={dash}
        />
      ))}
      {figure.glyphs.map((glyph, index) => (
        <Path
          key={index}
          d={glyphs?.[glyph[0]]}
          fill={inks.text}
          transform={glyphTransform(glyph)}
        />
      ))}
      {figure.texts.map(({ text, x, y, size, face, ink }, index) => (
        <SvgText
          key={index}
          x={x}
          y={y}
          textAnchor="middle"
          fontFamily={FONTS[face]}
          fontSize={size}
          fill={inks[ink]}
        >
          {text}
        </SvgText>
      ))}
    </Svg>
  );
});
