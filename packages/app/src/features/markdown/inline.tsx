import type { Span } from "@aiwiki/protocol/presentation/model";
import { type ReactNode, use } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Box, Words, type WordsProps } from "@/components/ui/bare";
import { Gradual } from "@/components/ui/gradual";
import { FileDetails } from "@/features/attachments/file-details";
import { standsAlone } from "./picture";
import { holdsImage, runsOf } from "./picture-flow";
import { prose } from "./prose";

const SPANS_PER_STEP = 200;

interface Props extends WordsProps {
  spans: readonly Span[];
  /** The spans, drawn. */
  children: ReactNode[];
}

/** A run of text. Pictures that are too large to flow in it stand in rows between its lines. */
export function Inline({ spans, children, ...look }: Props): ReactNode {
  // Plain text is not drawn again when the page's files change.
  const files = spans.some(holdsImage) ? use(FileDetails) : null;
  const parts = runsOf(spans, (image) => standsAlone(image, files)).map(({ pictures, indexes }) => {
    const run = indexes.map((index) => children[index]);
    return pictures ? (
      <Box key={indexes[0]} style={styles.pictures}>
        {run}
      </Box>
    ) : (
      <Words key={indexes[0]} selectable {...look}>
        {run.length > SPANS_PER_STEP ? <Gradual step={SPANS_PER_STEP}>{run}</Gradual> : run}
      </Words>
    );
  });
  return parts.length > 1 ? <Box style={prose.stack}>{parts}</Box> : parts;
}

const styles = StyleSheet.create({
  pictures: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
});
